/** A document exhibit, drawn like a printed form. */

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Heading, Row, Stack } from '@components/common';
import type { DocumentBlock, DocumentExhibit } from '@core/models/Exhibit';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

/** From here up, columns would break words and amounts, so a row's cells go one under another. */
const LARGE_TEXT = 1.5;

/** Roughly how wide text is set: a Hangul syllable takes the room of two Latin letters. */
function breadth(text: string): number {
  return text.replace(/[가-힣]/g, 'xx').length;
}

/** A column's share of the width: room for its longest word, and more when its cells run long. */
function columnWeight(cells: readonly string[]): number {
  const longestWord = Math.max(...cells.flatMap((cell) => cell.split(/\s/)).map(breadth));
  return 3 + Math.max(longestWord, 2.5 * Math.sqrt(Math.max(...cells.map(breadth))));
}

function Grid({ rows, headed }: { rows: string[][]; headed: 'row' | 'column' }): ReactElement {
  const stacked = useWindowDimensions().fontScale >= LARGE_TEXT;
  const weights = rows[0]?.map((_, column) => columnWeight(rows.map((row) => row[column] ?? '')));
  return (
    <View role="table" style={styles.grid}>
      {rows.map((cells, row) => (
        <View key={row} role="row" style={[styles.row, !stacked && styles.sideBySide]}>
          {cells.map((cell, column) => {
            const heading = (headed === 'row' ? column : row) === 0;
            return (
              <View
                key={column}
                role={heading ? `${headed}header` : 'cell'}
                style={[styles.cell, !stacked && { flex: weights?.[column] }]}
              >
                <AppText
                  size={heading || cells.length > 2 ? 'caption' : 'small'}
                  bold={heading}
                  color={heading ? colors.textMuted : colors.text}
                  style={styles.cellText}
                >
                  {cell}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function Block({ block }: { block: DocumentBlock }): ReactElement {
  const { language } = useWords();
  switch (block.type) {
    case 'text':
      return <AppText size="small">{block.text[language]}</AppText>;
    case 'fields':
      return (
        <Grid
          headed="row"
          rows={block.rows.map(({ label, value }) => [label[language], value[language]])}
        />
      );
    case 'table':
      return (
        <Grid
          headed="column"
          rows={[block.columns, ...block.rows].map((cells) => cells.map((cell) => cell[language]))}
        />
      );
  }
}

export function DocumentSheet({ document }: { document: DocumentExhibit }): ReactElement {
  const { language } = useWords();
  return (
    <Stack gap="md" style={styles.sheet} testID="exhibit">
      <Heading level={3} size="body" centered>
        {document.title[language]}
      </Heading>
      {document.blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
      {(document.issuer ?? document.sealed) && (
        <Row style={styles.signature}>
          <AppText size="small" bold shrink>
            {document.issuer?.[language]}
          </AppText>
          {document.sealed && (
            <View aria-hidden style={styles.seal}>
              <AppText size="small" bold color={colors.seal}>
                인
              </AppText>
            </View>
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.paper,
    borderColor: colors.paperRule,
    borderRadius: spacing.xs,
    borderWidth: 1,
    padding: spacing.md,
  },
  grid: { borderColor: colors.paperRule, borderLeftWidth: 1, borderTopWidth: 1 },
  row: { borderBottomWidth: 1, borderColor: colors.paperRule },
  sideBySide: { flexDirection: 'row' },
  cell: {
    borderColor: colors.paperRule,
    borderRightWidth: 1,
    justifyContent: 'center',
    padding: 6,
  },
  cellText: { textAlign: 'left' },
  signature: { justifyContent: 'flex-end' },
  seal: {
    alignItems: 'center',
    borderColor: colors.seal,
    borderRadius: radius.pill,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 34,
    minWidth: 34,
    transform: [{ rotate: '-10deg' }],
  },
});
