import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { MissingStudyScreen } from '@/components/study/RevisionGate';
import type { RevisionProps } from '@/components/study/revisionProps';
import type { StackScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/store/databaseStore';
import { getVideoUri } from '@/store/videoActions';
import { ImportState } from './ImportState';
import { Marker } from './Marker';
import { MarkerFrame } from './MarkerFrame';
import { useVideoImport } from './useVideoImport';

/** Undefined while the file is looked up, and null if it is missing. */
function useVideoUri(fileName: string | undefined): string | null | undefined {
  const [uriByFileName, setUriByFileName] = useState<Record<string, string | null>>({});
  useEffect(() => {
    if (fileName === undefined) return;
    void getVideoUri(fileName)
      .catch(() => null)
      .then((uri) => setUriByFileName((uris) => ({ ...uris, [fileName]: uri })));
  }, [fileName]);
  return fileName === undefined ? null : uriByFileName[fileName];
}

type RevisionMarkerProps = RevisionProps & { initialPositionMs?: number };

function RevisionMarker({ study, revision, initialPositionMs }: RevisionMarkerProps): ReactNode {
  const videoImport = useVideoImport({ studyId: study.id, revisionId: revision.id });
  const uri = useVideoUri(revision.video?.fileName);

  const pickFirstVideo = useEffectEvent(() => {
    if (!revision.video) videoImport.startImport();
  });
  useEffect(() => pickFirstVideo(), []);

  const isShowingImport = videoImport.isImporting || videoImport.problem !== undefined;
  if (uri && !isShowingImport) {
    return (
      <Marker
        key={uri}
        study={study}
        revision={revision}
        uri={uri}
        initialPositionMs={initialPositionMs}
        videoImport={videoImport}
      />
    );
  }
  const cause = revision.video ? 'missing' : 'none';
  return (
    <MarkerFrame study={study} revision={revision}>
      {uri !== undefined && (
        <ImportState videoImport={videoImport} cause={uri ? undefined : cause} />
      )}
    </MarkerFrame>
  );
}

export function VideoMarkerScreen({ route }: StackScreenProps<'VideoMarker'>): ReactNode {
  const { studyId, revisionId, positionMs } = route.params;
  const study = useDatabase((database) => database.studies[studyId]);
  const revision = study?.revisions.find(
    ({ id }) => id === (revisionId ?? study.currentRevisionId),
  );
  if (!revision) return <MissingStudyScreen />;
  return (
    <RevisionMarker
      key={revision.id}
      study={study}
      revision={revision}
      initialPositionMs={positionMs}
    />
  );
}
