/** Sign-in is cancelled unless a test sets a handler that maps its URL to a result. */
export function createFakeBrowser() {
  const openedUrls = [];
  let handleAuth = () => ({type: 'cancel'});
  return {
    openedUrls,
    setAuthHandler(handler) {
      handleAuth = handler;
    },
    async openUrl(url) {
      openedUrls.push(url);
    },
    openAuth: async (url, redirectUrl) => handleAuth(url, redirectUrl),
  };
}
