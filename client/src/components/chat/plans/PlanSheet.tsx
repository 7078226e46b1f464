import { isValidPlanTime, MAX_PLAN_LEAD_TIME_MS, normalizeText, TEXT_LIMITS, validateText } from '@nearlight/common';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getNow } from '../../../core/clock';
import { getRejectionText } from '../../../core/errorText';
import { useConversationScope } from '../../../hooks/chat/useConversationScope';
import { useColors } from '../../../hooks/shared/useColors';
import { useNow } from '../../../hooks/shared/useNow';
import { formatClockTime, formatPlanDay } from '../../../locales/format';
import { messageOutbox } from '../../../services/chat/messageOutbox';
import type { MessageEntry } from '../../../services/chat/queuedMessage';
import { getServices } from '../../../services/services';
import { Button, FieldError, ListRow, Note, RowGroup, Sheet, Text, TextField } from '../../shared';

const DEFAULT_LEAD_HOUR_COUNT = 2;

interface DateTimeRowProps {
  mode: 'date' | 'time';
  startsAt: number;
  onChange: (startsAt: number) => void;
}

function DateTimeRow({ mode, startsAt, onChange }: DateTimeRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const colors = useColors();
  const { Field } = getServices().dateTimePicker;
  const isDate = mode === 'date';
  const label = t(isDate ? 'chat.plan.day' : 'chat.plan.time');

  function handleChange(value: Date) {
    const [day, time] = isDate ? [value, new Date(startsAt)] : [new Date(startsAt), value];
    onChange(set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }).getTime());
  }

  return (
    <ListRow
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      title={label}
      trailing={
        <Field
          mode={mode}
          label={label}
          value={new Date(startsAt)}
          minimumDate={new Date(now)}
          maximumDate={new Date(now + MAX_PLAN_LEAD_TIME_MS)}
          accentColor={colors.primary}
          onChange={handleChange}
        >
          <View className="min-h-11 justify-center rounded-input bg-primaryContainer px-3.5">
            <Text variant="label" weight="bold" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
              {isDate ? formatPlanDay(startsAt, now) : formatClockTime(startsAt)}
            </Text>
          </View>
        </Field>
      }
    />
  );
}

interface PlanSheetProps {
  isVisible: boolean;
  /** Fills the form, and is replaced by the plan that the form sends. */
  rejectedEntry: MessageEntry | undefined;
  onClose: () => void;
}

const EMPTY_FORM: { place: string; startsAt: number | null; isSubmitted: boolean; entryId?: string } = {
  place: '',
  startsAt: null,
  isSubmitted: false,
};

/** Stays mounted while it is closed, so that closing it loses nothing. */
export function PlanSheet({ isVisible, rejectedEntry, onClose }: PlanSheetProps) {
  const { t } = useTranslation();
  const { address, otherUserName } = useConversationScope();
  const now = useNow();
  const [form, setForm] = useState(EMPTY_FORM);
  if (rejectedEntry?.payload.kind === 'plan' && rejectedEntry.id !== form.entryId) {
    const { place, startsAt } = rejectedEntry.payload;
    setForm({ place, startsAt, isSubmitted: true, entryId: rejectedEntry.id });
  }

  const { place, isSubmitted } = form;
  const startsAt = form.startsAt ?? startOfHour(addHours(now, DEFAULT_LEAD_HOUR_COUNT)).getTime();
  const placeError = validateText(place, 'place');
  const updateTime = (newStartsAt: number) => setForm({ ...form, startsAt: newStartsAt });

  function getPlaceErrorText(): string | null {
    if (placeError?.reason === 'textEmpty') return isSubmitted ? t('chat.plan.placeMissing') : null;
    return placeError && getRejectionText(placeError);
  }

  function sendPlan() {
    if (placeError !== null || !isValidPlanTime(startsAt, getNow())) return setForm({ ...form, isSubmitted: true });
    if (rejectedEntry !== undefined) messageOutbox.remove(rejectedEntry.id);
    messageOutbox.enqueue({ ...address, kind: 'plan', place: normalizeText(place, 'place'), startsAt });
    setForm(EMPTY_FORM);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('chat.plan.name')}
      subtitle={t('chat.plan.formSubtitle', { name: otherUserName })}
      onClose={onClose}
      footer={<Button icon="arrow-up" label={t('chat.plan.send')} onPress={sendPlan} />}
    >
      <RowGroup>
        <DateTimeRow mode="date" startsAt={startsAt} onChange={updateTime} />
        <DateTimeRow mode="time" startsAt={startsAt} onChange={updateTime} />
      </RowGroup>
      {!isValidPlanTime(startsAt, now) && <FieldError message={t('errors.planTimeInvalid')} />}
      <TextField
        label={t('chat.plan.place')}
        icon="location-outline"
        placeholder={t('chat.plan.placePlaceholder')}
        value={place}
        characterLimit={TEXT_LIMITS.place.maximum}
        error={getPlaceErrorText()}
        returnKeyType="done"
        onChangeText={(newPlace) => setForm({ ...form, place: newPlace })}
      />
      <Note icon="shield-checkmark-outline" text={t('chat.plan.formNote')} />
    </Sheet>
  );
}
