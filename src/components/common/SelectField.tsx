/** One answer out of many, from a dropdown. Not in the barrel: the first screen needs none. */

import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { colors, layout, radius, spacing } from '@styles/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Field, fieldStyles } from './TextField';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
  /** Further words that find it in a search. */
  keywords?: string;
  /** Stays in the list whatever is searched for. */
  catchAll?: boolean;
}

export interface SelectFieldProps<Value extends string> {
  label: string;
  placeholder: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
  /** Turns the search on. It ignores case, spaces and how Hangul is composed. */
  searchPlaceholder?: string;
  /** Each option's is `<testID>-<value>`, and the search box's `<testID>-search`. */
  testID: string;
}

// The library's own trigger has no role. It stays, out of reach, only to place the list.
const OUT_OF_REACH: object = Platform.OS === 'web' ? { inert: true } : {};

// Decomposed, so that a syllable still being typed already matches.
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s·ᆞ]/g, '');
}

function matches(query: string, searched: string): boolean {
  return searched === '' || query.split(/\s+/).every((word) => fold(searched).includes(fold(word)));
}

export function SelectField<Value extends string>({
  label,
  placeholder,
  options,
  value,
  onChange,
  error,
  searchPlaceholder,
  testID,
}: SelectFieldProps<Value>): ReactElement {
  const dropdown = useRef<IDropdownRef>(null);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  const rows = options.map((option) => ({
    ...option,
    searched: option.catchAll ? '' : [option.label, option.detail, option.keywords].join('|'),
    testID: `${testID}-${option.value}`,
  }));
  return (
    <Field label={label} error={error} testID={testID}>
      <View>
        <View aria-hidden={!open} style={StyleSheet.absoluteFill} {...OUT_OF_REACH}>
          <Dropdown
            ref={dropdown}
            data={rows}
            value={value}
            valueField="value"
            labelField="label"
            searchField="searched"
            itemTestIDField="testID"
            search={searchPlaceholder !== undefined}
            searchQuery={matches}
            autoScroll={false}
            inverted={false}
            maxHeight={500}
            activeColor={colors.navySoft}
            style={styles.anchor}
            placeholderStyle={styles.hidden}
            selectedTextStyle={styles.hidden}
            containerStyle={styles.list}
            flatListProps={{
              accessibilityLabel: label,
              role: 'group',
              ListHeaderComponent: <DialogName label={label} />,
            }}
            onFocus={() => setOpen(true)}
            onBlur={() => setOpen(false)}
            onChange={(row: SelectOption<Value>) => onChange(row.value)}
            renderRightIcon={() => null}
            renderInputSearch={(search) => (
              <TextInput
                aria-label={searchPlaceholder}
                placeholder={searchPlaceholder}
                placeholderTextColor={colors.textMuted}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                onChangeText={search}
                style={[fieldStyles.box, fieldStyles.text, styles.search]}
                testID={`${testID}-search`}
              />
            )}
            renderItem={(row: SelectOption<Value>) => (
              <OptionRow label={row.label} detail={row.detail} chosen={row.value === value} />
            )}
          />
        </View>
        <Tappable
          aria-label={`${label}: ${shown}`}
          aria-expanded={open}
          onPress={() => {
            Keyboard.dismiss();
            dropdown.current?.open();
          }}
          style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
          testID={testID}
        >
          <Row spread>
            <AppText shrink color={chosen ? colors.text : colors.textMuted}>
              {shown}
            </AppText>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          </Row>
        </Tappable>
      </View>
    </Field>
  );
}

/** The library's modal takes no props, so on the web it is named from the inside. */
function DialogName({ label }: { label: string }): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return <div ref={(node) => node?.closest('[aria-modal]')?.setAttribute('aria-label', label)} />;
}

interface OptionRowProps extends Pick<SelectOption<string>, 'label' | 'detail'> {
  chosen: boolean;
}

function OptionRow({ label, detail, chosen }: OptionRowProps): ReactElement {
  return (
    <Row accessible role="button" tabIndex={-1} style={styles.option}>
      <Stack fill>
        <AppText bold={chosen}>{label}</AppText>
        {detail !== undefined && (
          <AppText size="small" color={colors.textMuted}>
            {detail}
          </AppText>
        )}
      </Stack>
      {chosen && <Icon name="checkmark" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  anchor: { flex: 1 },
  hidden: { display: 'none' },
  list: {
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    borderWidth: 1,
    marginBottom: spacing.xxl,
    overflow: 'hidden',
  },
  search: { margin: spacing.sm },
  option: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    minHeight: layout.touchTarget,
    padding: spacing.md,
  },
});
