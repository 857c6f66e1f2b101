import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ButtonCluster } from '../../../components/PhotoCanvas/ButtonCluster';
import { useServices } from '../../../services';

const REPEAT_INTERVAL_MS = 80;
const DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, delta: { deltaX: -1, deltaY: 0 } },
  { name: 'up', icon: ArrowUp, delta: { deltaX: 0, deltaY: -1 } },
  { name: 'down', icon: ArrowDown, delta: { deltaX: 0, deltaY: 1 } },
  { name: 'right', icon: ArrowRight, delta: { deltaX: 1, deltaY: 0 } },
];

/** Moves the selected handle by one image px for a press, and repeatedly while held. */
export function NudgeButtons({ dispatch, scale }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [heldDelta, setHeldDelta] = useState(null);

  useEffect(() => {
    if (heldDelta === null) {
      return undefined;
    }
    const timerId = setInterval(
      () => dispatch({ type: 'nudgeHandle', ...heldDelta, scale: scale.get(), isRepeat: true }),
      REPEAT_INTERVAL_MS,
    );
    return () => clearInterval(timerId);
  }, [dispatch, heldDelta, scale]);

  const nudgeHandle = delta => {
    haptics.triggerSelection();
    dispatch({ type: 'nudgeHandle', ...delta, scale: scale.get(), isRepeat: false });
  };
  return (
    <ButtonCluster>
      {DIRECTIONS.map(({ name, icon, delta }) => (
        <IconButton
          key={name}
          isPlain
          icon={icon}
          label={t(`workbench.nudge.${name}`)}
          onPress={() => nudgeHandle(delta)}
          onLongPress={() => {
            nudgeHandle(delta);
            setHeldDelta(delta);
          }}
          onPressOut={() => setHeldDelta(null)}
        />
      ))}
    </ButtonCluster>
  );
}
