import {useState} from 'react';
import {createPortal} from 'react-dom';
import {Panel} from './panel/Panel';
import type {Simulator} from './runtime/createSimulator';
import {SimulatorContext} from './SimulatorContext';
import {AccessPrompt} from './system/AccessPrompt';
import {ExternalAppDialogs} from './system/ExternalAppDialogs';
import {Launcher} from './system/Launcher';
import {SettingsDialog} from './system/SettingsDialog';
import {SystemBars} from './system/SystemBars';
import {SystemToast} from './system/SystemToast';

interface Props {
  simulator: Simulator;
  panelElement: HTMLElement;
}

/** Everything except the app: Android's own UI above it and the panel beside it. */
export function PreviewShell({simulator, panelElement}: Props) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <SimulatorContext value={simulator}>
      <Launcher />
      <SystemBars onOpenPanel={() => setIsPanelOpen(true)} />
      <ExternalAppDialogs />
      <SettingsDialog />
      <AccessPrompt />
      <SystemToast />
      {createPortal(
        <Panel isOpen={isPanelOpen} onClose={() => setIsPanelOpen(false)} />,
        panelElement,
      )}
    </SimulatorContext>
  );
}
