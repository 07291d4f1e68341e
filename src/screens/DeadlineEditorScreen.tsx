/** Asks what the chosen type of document needs, and nothing more. */

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';

import {
  AppText,
  Button,
  Card,
  Heading,
  Referral,
  Screen,
  ScrollBody,
  useBelowFold,
} from '@components/common';
import { Caution } from '@components/deadlines/Caution';
import { Place, useFaultScroll } from '@components/deadlines/FaultScroll';
import {
  ArrivalQuestion,
  ChoiceQuestion,
  DateQuestion,
  TextQuestion,
  TypeQuestion,
} from '@components/deadlines/MatterFields';
import { PrivacyNote } from '@components/deadlines/PrivacyNote';
import {
  dateSlot,
  eventOf,
  matterSchema,
  needsDecisionDate,
  UNLISTED,
  valuesOf,
  type MatterValues,
} from '@core/deadlines';
import {
  ANSWERS,
  type CalendarDate,
  type DocumentType,
  type MatterInput,
  type Schedule,
} from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';

export interface DeadlineEditorScreenProps {
  /** What the form starts from. */
  saved: Schedule | undefined;
  isNew: boolean;
  types: readonly DocumentType[];
  today: CalendarDate;
  /** Whether leaving now would lose something. */
  onUnsavedChange: (unsaved: boolean) => void;
  onSave: (input: MatterInput) => Promise<void>;
  onBack: () => void;
}

export function DeadlineEditorScreen({
  saved,
  isNew,
  types,
  today,
  onUnsavedChange,
  onSave,
  onBack,
}: DeadlineEditorScreenProps): ReactElement {
  const { t, language } = useWords();
  const belowFold = useBelowFold();
  const form = useForm<MatterValues, unknown, MatterInput>({
    defaultValues: valuesOf(saved),
    resolver: zodResolver(matterSchema(types, today)),
    mode: 'onChange',
    shouldFocusError: false,
  });
  const { control } = form;
  const [docType, arrival] = useWatch({ control, name: ['docType', 'arrival'] });
  const { dirtyFields } = useFormState({ control });
  const unsaved = Object.keys(dirtyFields).some((name) => !isNew || name !== 'docType');
  useEffect(() => onUnsavedChange(unsaved), [onUnsavedChange, unsaved]);

  const type = types.find(({ id }) => id === docType);
  const event = eventOf(type, arrival);
  const listed = docType !== UNLISTED;
  const { scrollRef, onPlace, showFirstFault } = useFaultScroll();

  return (
    <Screen
      title={t(isNew ? 'deadlines.add' : 'deadlines.editor.editTitle')}
      onBack={onBack}
      footer={
        listed && (
          <Button
            label={t('deadlines.editor.save')}
            onPress={() => void form.handleSubmit(onSave, showFirstFault)()}
            testID="matter-save"
          />
        )
      }
      testID="deadline-editor"
    >
      <FormProvider {...form}>
        <ScrollBody ref={scrollRef} gap="xl">
          <Place name="docType" onPlace={onPlace}>
            <TypeQuestion types={types} />
            <Caution type={type} />
          </Place>
          {type?.question && (
            <Place name="answer" onPlace={onPlace}>
              <ChoiceQuestion
                name="answer"
                inline
                label={type.question[language]}
                options={ANSWERS.map((value) => ({ value, label: t(`deadlines.editor.${value}`) }))}
              />
            </Place>
          )}
          {type && type.ways.length > 0 && (
            <Place name="arrival" onPlace={onPlace}>
              <ArrivalQuestion type={type} />
            </Place>
          )}
          {listed && belowFold && (
            <>
              <Place name="dates" onPlace={onPlace}>
                <DateQuestion
                  key={dateSlot(event)}
                  name={`dates.${dateSlot(event)}`}
                  event={event}
                  today={today}
                  testID="matter-date"
                />
              </Place>
              {needsDecisionDate(type) && (
                <Place name="decidedOn" onPlace={onPlace}>
                  <DateQuestion
                    name="decidedOn"
                    event="decided"
                    today={today}
                    testID="matter-decided"
                  />
                </Place>
              )}
              <Place name="label" onPlace={onPlace}>
                <TextQuestion name="label" />
              </Place>
              <Place name="note" onPlace={onPlace}>
                <TextQuestion name="note" />
              </Place>
              <PrivacyNote />
            </>
          )}
          {!listed && (
            <Card gap="md" testID="unlisted">
              <Heading>{t('deadlines.unlisted.title')}</Heading>
              <AppText>{t('deadlines.unlisted.body')}</AppText>
              <Referral />
            </Card>
          )}
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
