import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../../domain/date';
import { type ExportName, formatExportFileName, GEOJSON_MEDIA_TYPE } from '../../../domain/exports';
import { XLSX_MEDIA_TYPE } from '../../../domain/farmerImport/importFile';
import type { Failure } from '../../services/api/apiTypes';
import { downloadExport } from '../../services/exports/exportRequests';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession, useProfile } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';

export type ExportTask = { name: ExportName; range: DateRange } & (
  | { status: 'preparing' }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; failure: Failure }
);

interface ExportSharing {
  /** The export that is running, or that failed last for the same dates. */
  task: ExportTask | null;
  shareExport: (name: ExportName) => void;
  cancelExport: () => void;
}

/** Downloads one export at a time and opens the share sheet. Leaving the screen cancels the download. */
export function useExportSharing(range: DateRange): ExportSharing {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { api } = useMemberSession();
  const { organisation } = useProfile();
  const { files } = useAdapters();
  const today = useToday();
  const [task, setTask] = useState<ExportTask | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const sharing = useAction(
    async (name: ExportName) => {
      controllerRef.current = new AbortController();
      setTask({ name, range, status: 'preparing' });
      const content = await downloadExport(api, name, {
        range,
        language: i18n.language,
        signal: controllerRef.current.signal,
        // axios throttles progress events, so the last one can arrive after the task has ended.
        onProgress: (fraction) =>
          setTask((current) =>
            current && current.status !== 'failed'
              ? { name, range, status: 'downloading', fraction }
              : current,
          ),
      });
      if (navigation.isFocused()) {
        const fileName = formatExportFileName(name, { organisationCode: organisation.code, range, today });
        await files.shareFile(
          { name: fileName, content },
          name === 'farms' ? GEOJSON_MEDIA_TYPE : XLSX_MEDIA_TYPE,
        );
      }
      setTask(null);
    },
    (failure) =>
      setTask(
        (current) => current && { name: current.name, range: current.range, status: 'failed', failure },
      ),
  );

  /** The aborted request then fails, and finds no task to mark as failed. */
  function cancelExport(): void {
    setTask(null);
    controllerRef.current?.abort();
  }

  const isOutdated =
    task?.status === 'failed' && (task.range.from !== range.from || task.range.to !== range.to);
  return { task: isOutdated ? null : task, shareExport: sharing.run, cancelExport };
}
