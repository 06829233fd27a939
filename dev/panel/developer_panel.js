import {useState} from 'react';
import {createPortal} from 'react-dom';
import {useStore} from '../../src/components/hooks/use_store';
import {PANEL_SECTIONS} from './sections';

/** Controls for the stand-ins, behind a handle at the right edge of the window. */
export function DeveloperPanel() {
  const store = useStore();
  const [isOpen, setIsOpen] = useState(false);
  return createPortal(
    <>
      <button
        className="panel-handle"
        aria-label="Developer panel"
        popoverTarget="developer-panel">
        DEV
      </button>
      <div
        id="developer-panel"
        className="overlay panel"
        popover="auto"
        onToggle={event => setIsOpen(event.newState === 'open')}>
        {isOpen &&
          PANEL_SECTIONS.map((Section, index) => (
            <Section key={index} store={store} />
          ))}
      </div>
    </>,
    document.body,
  );
}
