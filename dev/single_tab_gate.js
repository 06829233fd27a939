import {useEffect, useState} from 'react';

const NOTICE_DELAY_MS = 1000;

/** Only one tab can open the preview's database, so a second tab waits for the first to close. */
export function SingleTabGate({children}) {
  const [hasLock, setHasLock] = useState(false);
  const [isNoticeVisible, setIsNoticeVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsNoticeVisible(true), NOTICE_DELAY_MS);
    navigator.locks.request('ribbonleaf-preview', () => {
      clearTimeout(timer);
      setHasLock(true);
      // The lock is held until the page unloads.
      return new Promise(() => {});
    });
  }, []);

  if (hasLock) {
    return children;
  }
  return (
    isNoticeVisible && (
      <p className="notice">
        The Ribbonleaf preview is open in another tab. Close that tab to
        continue here.
      </p>
    )
  );
}
