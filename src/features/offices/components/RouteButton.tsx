import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { AppText, Banner, Button, ListRow, RowGroup, Sheet, useToast } from '@/src/components/ui';
import { useCopyText } from '@/src/hooks/useCopyText';
import { useServices } from '@/src/hooks/useServices';
import type { MapAppId } from '@/src/services';

import { getOfficeCoordinates } from '../rules/distance';

/** Offers the installed map apps, and to copy the address. */
export function RouteButton({ office }: { office: Office }): ReactElement {
  const { t } = useTranslation('offices');
  const { externalLinks } = useServices();
  const copyText = useCopyText();
  const showToast = useToast();
  const [mapAppIds, setMapAppIds] = useState<MapAppId[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function openSheet(): Promise<void> {
    setMapAppIds(await externalLinks.listInstalledMapApps());
    setIsSheetVisible(true);
  }

  async function openRoute(mapAppId: MapAppId): Promise<void> {
    setIsSheetVisible(false);
    const destination = { name: office.name, ...getOfficeCoordinates(office) };
    if (!(await externalLinks.openRoute(mapAppId, destination))) {
      showToast(t('route.failed'));
    }
  }

  async function copyAddress(): Promise<void> {
    setIsSheetVisible(false);
    await copyText(office.address, t('route.copied'));
  }

  return (
    <>
      <Button icon="directions" label={t('route.label')} onPress={openSheet} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('route.label')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText selectable>{office.address}</AppText>
        {mapAppIds.length === 0 && <Banner tone="neutral" message={t('route.noApps')} />}
        <RowGroup>
          {mapAppIds.map((id) => (
            <ListRow
              key={id}
              icon="map"
              title={t(`route.apps.${id}`)}
              onPress={() => openRoute(id)}
            />
          ))}
          <ListRow
            icon="content-copy"
            title={t('route.copy')}
            trailing={null}
            onPress={copyAddress}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}
