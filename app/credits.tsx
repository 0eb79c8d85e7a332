import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '@/components/settings/ExternalLinkRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SheetHeading } from '@/components/ui/SheetHeading';
import { SoundBadge } from '@/components/ui/SoundBadge';
import { CC_BY_LICENSE_URL, RECORDING_CREDITS } from '@/data/recordingCredits';
import { useSheetTransition } from '@/hooks/useSheetTransition';

export default function CreditsRoute(): ReactNode {
  const { t } = useTranslation();
  const transition = useSheetTransition();
  return (
    <ModalSheet
      label={t('credits.title')}
      transition={transition}
      header={<SheetHeading title={t('credits.title')} />}
      footer={<ActionButton variant="secondary" label={t('common.done')} onPress={transition.closeSheet} />}
    >
      <AppText variant="caption">{t('credits.caption')}</AppText>
      <ListGroup>
        {RECORDING_CREDITS.map(({ soundId, author, editor, license, sourceUrl }) => (
          <ExternalLinkRow
            key={soundId}
            leading={<SoundBadge soundId={soundId} />}
            title={t(`soundNames.${soundId}`)}
            description={t(editor ? 'credits.authorAndEditor' : 'credits.author', {
              author,
              editor,
              license: t(`credits.licenses.${license}`),
            })}
            url={sourceUrl}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ExternalLinkRow
          leading={<AppIcon name="attribution" />}
          title={t('credits.licenseLink')}
          url={CC_BY_LICENSE_URL}
        />
      </ListGroup>
    </ModalSheet>
  );
}
