import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ToolScreen } from '../../components/ToolScreen';
import { CaptureReview, ReviewActions } from './CaptureReview';
import { GhostOverlay } from './GhostOverlay';
import { GridOverlay } from './GridOverlay';
import { GuideControls } from './GuideControls';
import { LevelGuide } from './LevelGuide';
import { ShutterBar } from './ShutterBar';
import { useCameraSession } from './useCameraSession';
import { useCapture } from './useCapture';
import { useGhost } from './useGhost';
import { useGuides } from './useGuides';
import { useLibraryImport } from './useLibraryImport';
import { Viewfinder } from './Viewfinder';

/** The guides are views above the preview, so they cannot enter the captured file. */
export function GuidedCamera({ target, header, device, savedGuides }) {
  const { t } = useTranslation();
  const session = useCameraSession(device);
  const capture = useCapture(session, target);
  const library = useLibraryImport(target);
  const guides = useGuides(savedGuides);
  const { ghost, isAbsent: isGhostAbsent } = useGhost(target);
  const [hasLevelSensor, setHasLevelSensor] = useState(false);
  const isReviewing = Boolean(capture.photo);

  const renderGuides = frame => (
    <>
      {guides.isGhostOn && ghost ? (
        <GhostOverlay ghost={ghost} frame={frame} opacityPercent={guides.ghostOpacityPercent} />
      ) : null}
      {guides.isGridOn ? <GridOverlay /> : null}
      <LevelGuide isVisible={guides.isLevelOn} onSensorFound={setHasLevelSensor} />
    </>
  );

  return (
    <ToolScreen
      {...header}
      canvas={
        <Viewfinder
          session={session}
          renderGuides={renderGuides}
          review={isReviewing ? <CaptureReview uri={capture.photo.uri} /> : null}
          error={capture.error ?? library.error}
        />
      }
      footer={
        isReviewing ? (
          <ReviewActions capture={capture} />
        ) : (
          <ShutterBar session={session} capture={capture} library={library} />
        )
      }
    >
      {isReviewing ? (
        <Banner title={t('camera.review.title')} message={t('camera.review.message')} />
      ) : (
        <GuideControls
          guides={guides}
          ghost={ghost}
          isGhostAbsent={isGhostAbsent}
          hasLevelSensor={hasLevelSensor}
        />
      )}
    </ToolScreen>
  );
}
