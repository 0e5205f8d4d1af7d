import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/generated/sdk';
import { ScrollScreen } from '@/src/components/layout';
import {
  AppText,
  Button,
  Card,
  Column,
  IconText,
  ListRow,
  Row,
  RowGroup,
  useToast,
} from '@/src/components/ui';
import { FilePreviewSheet, useFilePreview } from '@/src/features/attachments';
import { DocumentIcon, DownloadProgress, getFormatName } from '@/src/features/content';
import { type ContentQuery, ContentStatusBanner, SavedStatusChip } from '@/src/features/favorites';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentFile } from '@/src/services';

import { useDocumentFile } from '../hooks/useDocumentFile';
import { SampleAppealCard } from './SampleAppealCard';

interface DocumentPageProps {
  document: Document;
  query: ContentQuery<Document>;
}

export function DocumentPage({ document, query }: DocumentPageProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate, formatByteSize } = useFormatters();
  const { sharing } = useServices();
  const showToast = useToast();
  const { download, loadFile } = useDocumentFile(document);
  const { openPreview, previewProps } = useFilePreview();

  async function exportFile(file: DocumentFile): Promise<void> {
    if (await sharing.exportFile(file)) {
      showToast(t('detail.downloaded'));
    }
  }

  return (
    <>
      <ScrollScreen onRefresh={query.refetch}>
        <ContentStatusBanner query={query} />
        <Card>
          <Row gap="xl">
            <DocumentIcon document={document} />
            <Column gap="xs" isFlexible>
              <IconText icon="folder-open" text={document.category} />
              <IconText
                icon="update"
                text={t('detail.updatedAt', { date: formatDate(document.updatedAt) })}
              />
            </Column>
          </Row>
          <AppText role="heading" variant="title">
            {document.title}
          </AppText>
          <SavedStatusChip itemId={document.id} />
          <Button
            variant={document.appealText ? 'secondary' : 'primary'}
            icon="visibility"
            label={t('detail.open')}
            onPress={() => loadFile(openPreview)}
          />
        </Card>
        {document.appealText ? <SampleAppealCard text={document.appealText} /> : null}
        <RowGroup>
          <ListRow
            icon="file-download"
            title={t('detail.download')}
            description={`${getFormatName(document)} · ${formatByteSize(document.sizeBytes)}`}
            onPress={() => loadFile(exportFile)}
          />
          <ListRow
            icon="share"
            title={t('detail.share')}
            onPress={() => loadFile(sharing.shareFile)}
          />
        </RowGroup>
      </ScrollScreen>
      <DownloadProgress download={download} />
      <FilePreviewSheet {...previewProps} />
    </>
  );
}
