/** The Text row: no line is used twice. The schema holds that both languages are present. */

import type { Story } from '@core/models/Case';
import { LANGUAGES, type LocalizedText } from '@core/models/Text';
import { cleanText } from '@core/text';
import { unless, type Fault } from '@scripts/content/Fault';

/** `firstUses` is shared by the cases of one check, so a line copied between them is caught too. */
export function checkText(story: Story, firstUses: Map<string, string>): Fault[] {
  const checkLine = (place: string, line: LocalizedText): Fault[] =>
    LANGUAGES.flatMap((language) => {
      const words = cleanText(line[language]);
      const firstUse = firstUses.get(words);
      if (firstUse === undefined) firstUses.set(words, `${story.def.id} ${place} ${language}`);
      return unless(firstUse === undefined, 'Text', `${place} ${language}`, `repeats ${firstUse}`);
    });

  return [...story.nodes.values()].flatMap((node) => [
    ...checkLine(`${node.id} text`, node.text),
    ...node.choices.flatMap((choice) =>
      (['text', 'result', 'why'] as const).flatMap((field) =>
        checkLine(`${node.id}/${choice.label} ${field}`, choice[field])
      )
    ),
  ]);
}
