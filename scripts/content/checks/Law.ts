/** The Law row: rulings and articles are real, checked against the source folder when it is given. */

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ACT_NAMES, articleName } from '@content/Acts';
import type { Precedent, StatuteRef, Story } from '@core/models/Case';
import { unless, type Fault } from '@scripts/content/Fault';
import { scenesOf } from '@scripts/content/Walk';

function citations(story: Story): [place: string, statute: StatuteRef][] {
  return scenesOf(story).flatMap((scene) =>
    scene.choices.flatMap((choice) =>
      (choice.law ?? []).map((statute): [string, StatuteRef] => [
        `${scene.id}/${choice.label}`,
        statute,
      ])
    )
  );
}

/** What can be held without the sources. */
export function checkCitations(story: Story): Fault[] {
  const { endings, precedents } = story;
  return [
    ...endings.flatMap(({ id, precedentIds }) => [
      ...unless(precedentIds.length > 0, 'Law', id, 'is an ending with no ruling'),
      ...precedentIds.flatMap((cited) =>
        unless(
          precedents.filter((precedent) => precedent.id === cited).length === 1,
          'Law',
          id,
          `cites "${cited}", which must stand once in precedents.json`
        )
      ),
    ]),
    ...precedents.flatMap(({ id }) =>
      unless(
        endings.some((ending) => ending.precedentIds.includes(id)),
        'Law',
        id,
        'is a ruling that no ending shows'
      )
    ),
    ...citations(story).flatMap(([place, { act }]) =>
      unless(act in ACT_NAMES, 'Law', place, `cites ${act}, which has no name in acts.json`)
    ),
  ];
}

function inSource(file: string, place: string, check: (source: string) => Fault[]): Fault[] {
  if (!existsSync(file)) return [{ check: 'Law', place, message: `has no source file ${file}` }];
  return check(readFileSync(file, 'utf8'));
}

function checkRuling(lawFolder: string, ruling: Precedent): Fault[] {
  // Joined cases print several numbers, and their file is named after the first.
  const name = `${ruling.decidedOn}_${ruling.caseNumber.split(',')[0]}.md`;
  const claimed = {
    사건번호: ruling.caseNumber,
    선고일자: ruling.decidedOn,
    출처: ruling.sourceUrl,
  };
  return inSource(join(lawFolder, 'rulings', name), ruling.id, (source) =>
    Object.entries(claimed).flatMap(([field, value]) => {
      const printed = new RegExp(`^${field}: '?(.*?)'?$`, 'm').exec(source)?.[1];
      return unless(
        printed === value,
        'Law',
        ruling.id,
        `has ${value}, but ${name} has ${printed}`
      );
    })
  );
}

function checkArticle(lawFolder: string, place: string, { act, article }: StatuteRef): Fault[] {
  const name = articleName(article, 'ko');
  return inSource(join(lawFolder, 'statutes', `${act}.md`), place, (source) => {
    const opening = new RegExp(`^##### ${name}(?: .*)?\\s*\\n(.*)`, 'm').exec(source)?.[1];
    const state = opening === undefined ? 'does not exist' : 'is deleted';
    return unless(
      opening !== undefined && !opening.startsWith('삭제'),
      'Law',
      place,
      `cites ${act} ${name}, which ${state}`
    );
  });
}

export function checkSources(story: Story, lawFolder: string): Fault[] {
  return [
    ...story.precedents.flatMap((ruling) => checkRuling(lawFolder, ruling)),
    ...citations(story).flatMap(([place, statute]) => checkArticle(lawFolder, place, statute)),
  ];
}
