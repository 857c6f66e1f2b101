import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { ToolScreen } from '../../components/ToolScreen';
import { CaptureReview } from './CaptureReview';
import { GhostOverlay } from './GhostOverlay';
import { GridOverlay } from './GridOverlay';
import { GuideControls } from './GuideControls';
import { LevelGuide } from './LevelGuide';
import { ReviewActions } from './ReviewActions';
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
  const previewRef = useRef(null);
  const capture = useCapture(previewRef, target);
  const isReviewing = Boolean(capture.photo);
  const session = useCameraSession(previewRef, device, { isTorchAllowed: !isReviewing });
  const library = useLibraryImport(target);
  const guides = useGuides(savedGuides);
  const { ghost, isAbsent: isGhostAbsent } = useGhost(target);
  const [hasLevelSensor, setHasLevelSensor] = useState(false);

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
        />
      }
      footer={
        <>
          <ErrorBanner error={capture.error ?? library.error} />
          {isReviewing ? (
            <ReviewActions capture={capture} />
          ) : (
            <ShutterBar session={session} capture={capture} library={library} />
          )}
        </>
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
