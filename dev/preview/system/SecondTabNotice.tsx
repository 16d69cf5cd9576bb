import AppWindow from 'lucide-react-native/icons/app-window';

export function SecondTabNotice() {
  return (
    <div className="system-overlay" role="alert">
      <AppWindow size={40} />
      <h2>The preview is open in another tab</h2>
      <p className="hint">Close that tab and the phone starts here.</p>
    </div>
  );
}
