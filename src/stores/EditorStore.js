import {getEnv, getRoot, types} from 'mobx-state-tree';
import {
  discardUntouchedDocuments,
  markDocumentOpened,
} from '../database/documents';
import {BlockClipboard} from './editor/block_clipboard';
import {EditorSession} from './editor/editor_session';

export const EditorStore = types
  .model('EditorStore', {})
  .volatile(self => ({
    clipboard: new BlockClipboard(getEnv(self)),
    sessions: new Set(),
    /** Sessions whose screen is gone. They stay until their drafts are stored. */
    closingSessions: new Set(),
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const {sessions, closingSessions} = self;

    async function discardIfUntouched(documentId) {
      const attachments = await database.write(transaction =>
        discardUntouchedDocuments(transaction, documentId),
      );
      if (attachments.length > 0) {
        await getRoot(self).attachments.removeFiles(attachments);
      }
    }

    function finishClosing(session) {
      if (!closingSessions.has(session) || session.saver.dirtyIds.size > 0) {
        return;
      }
      closingSessions.delete(session);
      sessions.delete(session);
      session.saver.stop();
      if (
        ![...sessions].some(({documentId}) => documentId === session.documentId)
      ) {
        // A document that this fails to discard is discarded at the next launch.
        discardIfUntouched(session.documentId).catch(() => {});
      }
    }

    function createSession(documentId, options) {
      const session = new EditorSession({
        database,
        documentId,
        clipboard: self.clipboard,
        onSave: () => finishClosing(session),
      });
      sessions.add(session);
      session.load(options);
      return session;
    }

    return {
      /** Returns the session of a new Editor screen. Drafts that failed to save come back with it. `options` are those of EditorSession.load. */
      openSession(documentId, options) {
        const session =
          [...closingSessions].find(
            candidate => candidate.documentId === documentId,
          ) ?? createSession(documentId, options);
        closingSessions.delete(session);
        // openedAt only orders Recent, and must not keep a full disk from being read.
        database
          .write(transaction => markDocumentOpened(transaction, documentId))
          .catch(() => {});
        return session;
      },

      /** Resolves to false when drafts remain, which are then retried in the background. */
      closeSession(session) {
        if (!sessions.has(session)) {
          return Promise.resolve(true);
        }
        closingSessions.add(session);
        session.view?.releaseFocus();
        session.view?.clearRange();
        return session.saver.flush();
      },

      /** Writes the drafts of every session. Resolves to false when a write failed. */
      async flushDrafts() {
        const results = await Promise.all(
          [...sessions].map(session => session.saver.flush()),
        );
        return results.every(Boolean);
      },

      suspend() {
        return self.flushDrafts();
      },

      async stop() {
        const stopped = [...sessions];
        sessions.clear();
        closingSessions.clear();
        stopped.forEach(session => session.saver.stop());
        await Promise.all(stopped.map(session => session.saver.flush()));
      },
    };
  });
