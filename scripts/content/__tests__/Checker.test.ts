import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { articleName } from '@content/Acts';
import { checkCases, checkOutline } from '@scripts/content/Checker';
import { checkTellsTogether } from '@scripts/content/checks/Tells';
import { bundledStory, CASES_FOLDER, readCase } from '@scripts/content/ReadCase';
import { transcriptsOf } from '@scripts/content/Transcripts';
import { sketchStory } from '@test/builders/Stories';

const ID = 'lease-deposit-fraud';
const lease = bundledStory(ID);
const START = lease.def.startNodeId;
const scratch = mkdtempSync(join(tmpdir(), 'casefork-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function write(path, content) {
  const file = join(scratch, path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return file;
}

const linesOf = ({ faults }) =>
  faults.map(({ check, place, message }) => `${check}: ${place}: ${message}`);

/** The checker's findings on a copy of a sound case that `damage` has changed. */
function checkDamaged(damage, lawFolder?) {
  const { def, pack } = readCase(join(CASES_FOLDER, ID)).files;
  const files = { case: def, ...pack };
  damage(
    files,
    pack.nodes.find(({ id }) => id === START)
  );
  for (const [name, content] of Object.entries(files)) write(`${ID}/${name}.json`, content);
  return checkCases([join(scratch, ID)], lawFolder)[0];
}

function lengthenAdvised({ nodes }) {
  for (const { choices, advised } of nodes) {
    for (const choice of choices.filter(({ label }) => label === advised))
      choice.text.ko += ' 그리고 꼼꼼하게'.repeat(9);
  }
}

test('a sound case has no fault', () => {
  expect(linesOf(checkDamaged(() => undefined))).toEqual([]);
});

test.each([
  [`Format: nodes.json: `, (files) => (files.nodes = '[{')],
  [`Format: nodes.json ${START}/choices/B/why/en: `, (_, start) => delete start.choices[1].why.en],
  [
    `Format: nodes.json ${START}/choices/A/emotionDelta: `,
    (_, start) => (start.choices[0].emotionDelta = 3),
  ],
  [
    `Shape: ${START}/C: leads to "nowhere"`,
    (_, start) => (start.choices[2].nextNodeId = 'nowhere'),
  ],
  [`Shape: ${START}/D: loops back`, (_, start) => (start.choices[3].nextNodeId = START)],
  [
    'Shape: island: cannot be reached',
    ({ nodes }, start) => nodes.push({ ...start, id: 'island' }),
  ],
  [`Shape: ${START}: needs four choices`, (_, start) => start.choices.reverse()],
  [
    'Shape: endings.json: ranks must be 1 to 7',
    ({ endings }) => (endings[1].rank = endings[2].rank),
  ],
  ['Shape: case.json endingIds: ', (files) => files.case.endingIds.reverse()],
  [`Shape: ${START}: \`advised\` must name a best move`, (_, start) => delete start.advised],
  ['Size: case: has 0 exhibits', ({ nodes }) => nodes.forEach((node) => delete node.exhibit)],
  [
    'Size: case: has 5 rulings, needs exactly 4',
    ({ precedents }) => precedents.push({ ...precedents[0], id: 'fifth' }),
  ],
  [
    'Size: case: has 0 scenes after',
    ({ nodes }) => nodes.flatMap(({ choices }) => choices).forEach((choice) => delete choice.sets),
  ],
  ['No tell: case: always picking longest ko reaches rank 1 in 100.0%', lengthenAdvised],
  [
    `Continuity: ${START}: requires "deposit-paid", broken by start`,
    (_, start) => (start.requires = ['deposit-paid']),
  ],
  [
    `forbids "deposit-paid", broken by start > ${START}/`,
    ({ nodes }) => nodes.forEach((node) => (node.forbids = ['deposit-paid'])),
  ],
  [
    `Continuity: ${START}: forbids "typo", which no choice sets`,
    (_, start) => (start.forbids = ['typo']),
  ],
  [`Continuity: ${START}: is for days 5 to`, (_, start) => (start.window = { minDay: 5 })],
  [
    `Text: ${START}/B result ko: repeats`,
    (_, { choices }) => (choices[1].result.ko = choices[0].result.ko),
  ],
  ['is an ending with no ruling', ({ endings }) => (endings[0].precedentIds = [])],
  [
    `Law: ${START}/A: cites 검찰청법, which has no name`,
    (_, start) => (start.choices[0].law = [{ act: '검찰청법', article: '10' }]),
  ],
])('reports %s', (fault, damage) => {
  expect(linesOf(checkDamaged(damage))).toContainEqual(expect.stringContaining(fault));
});

test('lists faults of different kinds at once', () => {
  const { faults } = checkDamaged(({ endings }, start) => {
    start.title.en = ' ';
    start.window = { maxDay: 0 };
    endings[0].precedentIds = ['unknown'];
  });
  expect(new Set(faults.map(({ check }) => check))).toEqual(
    new Set(['Format', 'Continuity', 'Law'])
  );
});

test('a shallow outline fails each row about how a case plays', () => {
  const { nodes, endings } = sketchStory({
    start: [1, 'flat', 'flat', 'level'],
    flat: [2, 2, 2, 2],
    level: [2, 2, 2, 2],
  });
  const outline = {
    startNodeId: 'start',
    endings,
    nodes: [...nodes.values()].map(({ id, endingId, choices }) => ({ id, endingId, choices })),
  };
  expect(linesOf(checkOutline(write('outline.json', outline)))).toEqual(
    expect.arrayContaining([
      'Depth: case: start > start/A ends after 1 decisions, needs 4',
      'Depth: case: random play averages 1.75 decisions, needs 6',
      'Branching: flat: every choice leads to one node',
      'Branching: start/C: has the destination and all three deltas of B',
      'Branching: case: scenes average 1.67 destinations, needs 2.5',
      'Stakes: case: choices differ in best reachable rank in 33.3% of scenes, needs half',
      'Odds: rank-1: random play reaches rank 1 in 25.0% of runs, needs 1% to 20.0%',
      'Odds: rank-2: random play reaches rank 2 in 75.0% of runs, needs 1% to 45.0%',
      'Second chances: start: 1 opening choice keeps rank 1 reachable, needs 2',
      'No tell: case: always picking A beats chance by 75.0 points, 25 at most',
      'Emotion: case: runs end only on 0, needs 3 values',
    ])
  );
});

test('a letter that works across cases is a tell', () => {
  const story = sketchStory({ start: [1, 1, 1, 2] });
  expect(linesOf({ faults: checkTellsTogether([story, story]) })).toContain(
    'No tell: case: always picking A beats chance by 25.0 points, 10 at most'
  );
});

describe('against a source folder', () => {
  const law = join(scratch, 'law');
  const citing =
    (article) =>
    ({ nodes }, start) => {
      nodes.flatMap(({ choices }) => choices).forEach((choice) => delete choice.law);
      start.choices[0].law = [{ act: '형법', article }];
    };

  beforeAll(() => {
    for (const { decidedOn, caseNumber, sourceUrl } of lease.precedents) {
      write(
        `law/rulings/${decidedOn}_${caseNumber.split(',')[0]}.md`,
        `---\n사건번호: ${caseNumber}\n출처: ${sourceUrl}\n선고일자: '${decidedOn}'\n---`
      );
    }
    write(
      'law/statutes/형법.md',
      '##### 제241조\n\n삭제 <2016.1.6>\n\n##### 제347조의2 (제목)\n\n본문\n'
    );
  });

  test('real rulings and articles pass', () => {
    expect(linesOf(checkDamaged(citing('347의2'), law))).toEqual([]);
  });

  test.each([
    ['241', 'is deleted'],
    ['347', 'does not exist'],
  ])('article %s %s', (article, state) => {
    expect(linesOf(checkDamaged(citing(article), law))).toEqual([
      `Law: ${START}/A: cites 형법 ${articleName(article, 'ko')}, which ${state}`,
    ]);
  });

  test.each([
    ['caseNumber', '2099다1', 'has no source file'],
    ['decidedOn', '2001-01-01', 'has no source file'],
    ['sourceUrl', 'https://example.com/1', 'has https://example.com/1, but'],
  ])('a wrong %s is caught', (field, value, fault) => {
    const findings = checkDamaged(({ precedents }) => (precedents[0][field] = value), law);
    expect(linesOf(findings)).toContainEqual(
      expect.stringContaining(`Law: ${lease.precedents[0].id}: ${fault}`)
    );
  });
});

test.each(['ko', 'en'])('the transcripts in %s cover every choice', (language) => {
  const printed = transcriptsOf(lease, language).join('\n');
  const choices = [...lease.nodes.values()].flatMap((node) => node.choices);
  expect(
    choices.filter(
      ({ result, why }) => !printed.includes(result[language]) || !printed.includes(why[language])
    )
  ).toEqual([]);
});
