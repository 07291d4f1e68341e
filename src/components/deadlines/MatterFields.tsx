/** The editor's kinds of question, each bound to the form around it. */

import type { ReactElement } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner, Options } from '@components/common';
import { SelectField, type SelectOption } from '@components/common/SelectField';
import { Field, TextField } from '@components/common/TextField';
import {
  daysToOpen,
  isLongAgo,
  MATTER_LIMITS,
  UNLISTED,
  type MatterFault,
  type MatterValues,
} from '@core/deadlines';
import type { CalendarDate, DateEvent, DocumentType } from '@core/models/Deadline';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';

import { DateInput } from './DateInput';

type FieldName = Exclude<FieldPath<MatterValues>, 'dates'>;

interface Answer {
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

/** These are said at once. The rest may mean only that typing is not over, and wait for Save. */
const PROMPT_FAULTS: MatterFault[] = ['futureDate', 'longLabel', 'longNote'];

function useAnswer(name: FieldName, today = ''): Answer {
  const { t } = useWords();
  // The decision date is checked against the other, so a change to that one can clear its fault.
  const rules = name.startsWith('dates.') ? { deps: 'decidedOn' as const } : undefined;
  const { field, fieldState, formState } = useController<MatterValues, FieldName>({ name, rules });
  const { isSubmitted } = formState;
  const fault = fieldState.error?.message as MatterFault | undefined;
  const said = fault && (isSubmitted || PROMPT_FAULTS.includes(fault));
  return {
    value: field.value ?? '',
    onChange: field.onChange,
    error: said ? t(`deadlines.faults.${fault}`, { ...MATTER_LIMITS, today }) : undefined,
  };
}

export function TypeQuestion({ types }: { types: readonly DocumentType[] }): ReactElement {
  const { t, language } = useWords();
  const { error, ...answer } = useAnswer('docType');
  const listed = types.map(({ id, title, remedies, keywords }) => ({
    value: id,
    label: `${title[language]}: ${remedies[language]}`,
    keywords: [...Object.values(title), ...Object.values(remedies), keywords].join('|'),
  }));
  return (
    <SelectField
      label={t('deadlines.editor.type')}
      placeholder={t('deadlines.editor.typePlaceholder')}
      searchPlaceholder={t('deadlines.editor.search', { count: types.length })}
      options={[
        ...listed,
        { value: UNLISTED, label: t('deadlines.unlisted.option'), catchAll: true },
      ]}
      error={answer.value === UNLISTED ? undefined : error}
      testID="matter-type"
      {...answer}
    />
  );
}

export interface ChoiceQuestionProps {
  name: 'arrival' | 'answer';
  label: string;
  hint?: string;
  options: readonly SelectOption<string>[];
  inline?: boolean;
}

export function ChoiceQuestion({
  name,
  label,
  hint,
  ...choices
}: ChoiceQuestionProps): ReactElement {
  const { error, ...answer } = useAnswer(name);
  const testID = `matter-${name}`;
  return (
    <Field label={label} hint={hint} error={error} testID={testID}>
      <Options label={label} testID={testID} {...choices} {...answer} />
    </Field>
  );
}

export function ArrivalQuestion({ type }: { type: DocumentType }): ReactElement {
  const { t } = useWords();
  const repeatsDiffer = type.ways.some(({ arrival }) => arrival === 'republished');
  const options = type.ways.map(({ arrival }) => {
    const wording = arrival === 'published' && repeatsDiffer ? 'firstPublished' : arrival;
    return {
      value: arrival,
      label: t(`deadlines.arrivals.${wording}.label`),
      detail: t(`deadlines.arrivals.${wording}.detail`, { days: daysToOpen(type) }),
    };
  });
  return (
    <ChoiceQuestion
      name="arrival"
      label={t('deadlines.editor.arrival')}
      hint={t('deadlines.editor.arrivalHint')}
      options={options}
    />
  );
}

export interface DateQuestionProps {
  name: 'decidedOn' | `dates.${string}`;
  event: DateEvent;
  today: CalendarDate;
  testID: string;
}

export function DateQuestion({ name, event, today, testID }: DateQuestionProps): ReactElement {
  const { t, language } = useWords();
  const { error, ...answer } = useAnswer(name, formatDate(today, language));
  const label = t(`deadlines.events.${event}.question`);
  return (
    <Field label={label} hint={t(`deadlines.events.${event}.hint`)} error={error} testID={testID}>
      <DateInput
        label={label}
        latest={today}
        invalid={error !== undefined}
        testID={testID}
        {...answer}
      />
      {isLongAgo(answer.value, today) && (
        <Banner
          tone="ending"
          icon="warning-outline"
          message={t('deadlines.editor.longAgo')}
          testID={`${testID}-warning`}
        />
      )}
    </Field>
  );
}

export function TextQuestion({ name }: { name: keyof typeof MATTER_LIMITS }): ReactElement {
  const { t } = useWords();
  const { onChange, ...answer } = useAnswer(name);
  const multiline = name === 'note';
  return (
    <TextField
      label={t(`deadlines.editor.${name}`)}
      placeholder={t(`deadlines.editor.${name}Placeholder`)}
      limit={MATTER_LIMITS[name]}
      multiline={multiline}
      // Autofill and a browser's spelling service can both carry text off the device.
      autoComplete="off"
      spellCheck={false}
      onChangeText={onChange}
      style={multiline && styles.note}
      testID={`matter-${name}`}
      {...answer}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 96 } });
