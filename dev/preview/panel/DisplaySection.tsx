import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import {Section} from '../controls/Section';
import {Select} from '../controls/Select';
import {
  readDisplay,
  saveDisplay,
  SCREEN_SIZES,
  type Display,
} from '../runtime/display';
import {useSimulator} from '../SimulatorContext';

const SCREEN_SIZE_LABELS = {
  regular: SCREEN_SIZES.regular.label,
  small: SCREEN_SIZES.small.label,
};

const FONT_SCALE_LABELS: Record<string, string> = {1: '100%', 2: '200%'};

export function DisplaySection() {
  const {relaunchApp} = useSimulator();
  const {screenSize, fontScale} = readDisplay();

  // Android also restarts the activity when the font scale changes.
  function changeDisplay(changes: Partial<Display>): void {
    saveDisplay(changes);
    relaunchApp();
  }

  return (
    <Section icon={ALargeSmall} title="Display">
      <div className="field-pair">
        <Select
          label="Screen size"
          options={SCREEN_SIZE_LABELS}
          defaultValue={screenSize}
          onChange={value => changeDisplay({screenSize: value})}
        />
        <Select
          label="Font size"
          options={FONT_SCALE_LABELS}
          defaultValue={String(fontScale)}
          onChange={value => changeDisplay({fontScale: Number(value)})}
        />
      </div>
    </Section>
  );
}
