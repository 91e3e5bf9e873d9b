import { useRef } from 'react';
import { Button } from '@/components/Button';
import { showToast } from '@/components/overlays';
import { Panel } from '@/components/Panel';
import { ScrollPage } from '@/components/ScrollPage';
import { Heading, Text } from '@/components/Text';
import { manifestFileName } from '@/src/format/fileName';
import { manifestCsv } from '@/src/format/manifestCsv';
import { manifestText } from '@/src/format/manifestText';
import { shareFile } from '@/src/platform/shareFile';
import { useLines, useSettings } from '../shared/useRecords';
import { PackScreen, usePack } from './PackScreen';

const FORMATS = [
  {
    testID: 'share-text',
    title: 'Plain text',
    purpose: 'For a message or a printout: the totals, then the gear by compartment.',
    extension: 'txt',
    mimeType: 'text/plain',
    write: manifestText,
  },
  {
    testID: 'share-csv',
    title: 'CSV',
    purpose: 'For a spreadsheet: a row for each item, with its grams, status and notes.',
    extension: 'csv',
    mimeType: 'text/csv',
    write: ({ lines }) => manifestCsv(lines),
  },
];

export function SharePage() {
  const pack = usePack();
  const lines = useLines(pack.id);
  const settings = useSettings();
  // Android rejects a second share while the first is open.
  const isSharing = useRef(false);

  async function share({ extension, mimeType, write }) {
    if (isSharing.current) return;
    isSharing.current = true;
    const name = manifestFileName(pack.name, extension);
    await shareFile({
      name,
      mimeType,
      title: pack.name,
      text: write({ pack, lines, settings }),
    }).catch(() => showToast('Could not prepare file', 'error'));
    isSharing.current = false;
  }

  return (
    <PackScreen>
      <ScrollPage>
        {FORMATS.map((format) => (
          <Panel key={format.extension}>
            <Heading>{manifestFileName(pack.name, format.extension)}</Heading>
            <Text tone="muted">{format.purpose}</Text>
            <Button
              kind="primary"
              icon="share"
              testID={format.testID}
              title={format.title}
              label={`Share as ${format.title}`}
              onPress={() => share(format)}
            />
          </Panel>
        ))}
      </ScrollPage>
    </PackScreen>
  );
}
