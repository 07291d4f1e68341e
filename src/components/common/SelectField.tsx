/** One answer out of many, from a dropdown. */

import { useRef, useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StatusBar,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing } from '@styles/theme';

import { AppText, Note } from './AppText';
import { NoticeDialog } from './Dialog';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Options } from './Options';
import { useInsideNativeModal } from './Overlay';
import { Tappable } from './Tappable';
import { Field, fieldStyles } from './TextField';
import { useKeyboardHeight } from './useKeyboardHeight';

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
  const [open, setOpen] = useState<'dropdown' | 'dialog' | null>(null);
  const insideModal = useInsideNativeModal();
  const keyboard = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  const rows = options.map((option) => ({
    ...option,
    searched: option.catchAll ? '' : [option.label, option.detail, option.keywords].join('|'),
    testID: `${testID}-${option.value}`,
  }));

  const close = (): void => setOpen(null);
  const show = async (): Promise<void> => {
    Keyboard.dismiss();
    // To VoiceOver the library's whole list is one element, and its modal cannot join an Overlay's.
    if (
      Platform.OS === 'ios' &&
      (insideModal || (await AccessibilityInfo.isScreenReaderEnabled()))
    ) {
      setOpen('dialog');
    } else {
      dropdown.current?.open();
    }
  };
  const placement = {
    // The library adds Android's status bar to a position that, edge to edge, already includes it.
    top: Platform.OS === 'android' ? -(StatusBar.currentHeight ?? 0) : 0,
    marginBottom: keyboard > 0 ? keyboard + insets.bottom + spacing.sm : spacing.xxl,
  };

  return (
    <Field label={label} error={error} testID={testID}>
      <View>
        <View aria-hidden={open !== 'dropdown'} style={StyleSheet.absoluteFill} {...OUT_OF_REACH}>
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
            containerStyle={[styles.list, placement]}
            flatListProps={{
              accessibilityLabel: label,
              role: 'group',
              ListHeaderComponent: <DialogName label={label} />,
            }}
            onFocus={() => setOpen('dropdown')}
            onBlur={close}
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
          aria-expanded={open !== null}
          onPress={() => void show()}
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
      {open === 'dialog' && (
        <NoticeDialog title={label} onClose={close}>
          <Options
            label={label}
            options={options}
            value={value}
            onChange={(picked) => {
              close();
              onChange(picked);
            }}
            testID={testID}
          />
        </NoticeDialog>
      )}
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
        {detail !== undefined && <Note>{detail}</Note>}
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
