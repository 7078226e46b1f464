import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { useAction } from '../../hooks/shared/useAction';
import { blockUser, unmatchUser } from '../../services/moderation/blocking';
import { closeSafetySheet, useSafetySheetStore, type SafetyTarget } from '../../stores/moderation/safetySheetStore';
import { Button, FieldError, Illustration, Sheet, SheetPresence, Text } from '../shared';
import { ConsequenceList } from './ConsequenceList';
import { SafetyMenu, type SafetyChoice } from './SafetyMenu';
import type { SheetPage } from './sheetPage';
import { useReportPage } from './useReportPage';

type Step = SafetyChoice | 'menu' | 'reportSent';

function OpenSafetySheet({ target, knownName }: { target: SafetyTarget; knownName: string | undefined }) {
  const { t } = useTranslation();
  const name = knownName ?? t('moderation.unknownName');
  const { userId, chatId } = target;
  const [step, setStep] = useState<Step>('menu');
  const content = step === 'reportContent' ? target.content : undefined;

  const reportPage = useReportPage({
    title: content ? t(`moderation.menu.reportContent.${content.type}`) : t('moderation.menu.reportUser', { name }),
    subject: { targetType: content?.type ?? 'user', targetId: content?.id ?? userId, chatId, authorId: userId },
    onSent: () => setStep('reportSent'),
    onClose: closeSafetySheet,
  });

  const unmatch = useAction(async () => {
    if (chatId === undefined) return;
    await unmatchUser(target, chatId);
    closeSafetySheet();
    showToast(t('moderation.unmatch.done', { name }), { icon: 'person-remove' });
  });

  function confirmBlock() {
    // A second tap can arrive before the sheet has unmounted.
    if (useSafetySheetStore.getState().target === null) return;
    closeSafetySheet();
    blockUser(target, knownName ?? t('moderation.blockedList.unknownName'));
    playHaptic('success');
    showToast(t('moderation.block.done', { name }), { icon: 'ban' });
  }

  const cancelButton = <Button variant="ghost" label={t('shared.cancel')} onPress={closeSafetySheet} />;

  const pages: Record<Step, SheetPage> = {
    menu: {
      title: knownName ?? t('moderation.menu.title'),
      subtitle: t('moderation.menu.subtitle'),
      children: <SafetyMenu target={target} name={name} onChoose={setStep} />,
    },
    reportContent: reportPage,
    reportUser: reportPage,
    reportSent: {
      title: t('moderation.report.sentTitle'),
      children: (
        <View className="items-center gap-2">
          <Illustration name="shield" width={170} />
          <Text color="textMuted" className="text-center">
            {t('moderation.report.sentMessage', { name })}
          </Text>
        </View>
      ),
      footer: (
        <>
          <Button variant="dangerSoft" icon="ban" label={t('moderation.menu.block', { name })} onPress={confirmBlock} />
          <Button variant="ghost" label={t('moderation.report.done')} onPress={closeSafetySheet} />
        </>
      ),
    },
    block: {
      title: t('moderation.block.title', { name }),
      children: <ConsequenceList action="block" />,
      footer: (
        <>
          <Button variant="danger" label={t('moderation.block.confirm')} onPress={confirmBlock} />
          {cancelButton}
        </>
      ),
    },
    unmatch: {
      title: t('moderation.unmatch.title', { name }),
      children: <ConsequenceList action="unmatch" />,
      footer: (
        <>
          {unmatch.errorText !== null && <FieldError message={unmatch.errorText} />}
          <Button
            variant="danger"
            label={t('moderation.menu.unmatch')}
            isLoading={unmatch.isPending}
            onPress={unmatch.run}
          />
          {cancelButton}
        </>
      ),
    },
  };

  return <Sheet isVisible onClose={closeSafetySheet} {...pages[step]} />;
}

/** The one sheet for report, block and unmatch. Open it with openSafetySheet or a SafetyButton. */
export function SafetySheet() {
  const { target, name } = useSafetySheetStore();
  return (
    <SheetPresence>
      {target !== null && <OpenSafetySheet key={target.userId} target={target} knownName={name} />}
    </SheetPresence>
  );
}
