import {
  getDocumentTitles,
  getLinkTargetIds,
  loadDocumentBundles,
} from '../database/document_bundles';
import {getAttachmentPath} from '../utils/attachment_paths';
import {throwIfAborted} from '../utils/cancellation';
import {indexById} from '../utils/collections';
import {
  buildVisibleDocument,
  getReferencedAttachments,
} from './exported_document';
import {sanitizeFileStem} from './file_names';

const FORMATS = {
  pdf: {
    mime: 'application/pdf',
    embeddedTypes: ['image', 'drawing'],
    getWriter: () => require('./print/document_pdf').writeDocumentPdf,
  },
  zip: {
    mime: 'application/zip',
    embeddedTypes: ['image', 'drawing', 'file'],
    getWriter: () => require('./document_archive').writeDocumentArchive,
  },
};

async function loadVisibleDocument(reader, documentId) {
  const [bundle] = await loadDocumentBundles(reader, [documentId]);
  if (!bundle) {
    throw new Error(`documentId ${documentId} does not exist`);
  }
  const titles = await getDocumentTitles(reader, [
    documentId,
    ...getLinkTargetIds([bundle]),
  ]);
  return {
    document: buildVisibleDocument(bundle, titles),
    displayTitle: titles.get(documentId).displayTitle,
    attachmentsById: indexById(bundle.attachments),
  };
}

// An attachment's row or file is absent until sync has delivered it.
async function findAvailableAttachments(files, blocks, attachmentsById) {
  const {attachments, referenceCount} = getReferencedAttachments(
    blocks,
    attachmentsById,
  );
  const existence = await Promise.all(
    attachments.map(attachment =>
      files.exists(getAttachmentPath(files, attachment)),
    ),
  );
  const available = attachments.filter((attachment, index) => existence[index]);
  return {
    attachments: available,
    missingAttachmentCount: referenceCount - available.length,
  };
}

/**
 * Writes a document as `format` ('pdf' or 'zip') into the new `directory`, and
 * returns {path, fileName, mime, sizeBytes, missingAttachmentCount}. A failed or
 * aborted export leaves no file.
 */
export async function exportDocument(
  {database, services},
  {documentId, format, directory, localization, signal, onProgress},
) {
  const {files} = services;
  const {mime, embeddedTypes, getWriter} = FORMATS[format];
  const {document, displayTitle, attachmentsById} = await database.read(
    reader => loadVisibleDocument(reader, documentId),
  );
  const {attachments, missingAttachmentCount} = await findAvailableAttachments(
    files,
    document.blocks.filter(block => embeddedTypes.includes(block.type)),
    attachmentsById,
  );
  const fileName = `${sanitizeFileStem(displayTitle, localization.t('common.untitled'))}.${format}`;
  const target = `${directory}/${fileName}`;
  const stagingDirectory = `${directory}/staging`;
  try {
    await files.makeDirectory(directory);
    await getWriter()(services, {
      document,
      attachments,
      localization,
      stagingDirectory,
      target,
      signal,
      onProgress,
    });
    throwIfAborted(signal);
    await files.remove(stagingDirectory);
    return {
      path: target,
      fileName,
      mime,
      sizeBytes: await files.getSize(target),
      missingAttachmentCount,
    };
  } catch (error) {
    await files.remove(directory);
    throw error;
  }
}
