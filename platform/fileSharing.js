import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {resolveDismissalAsNull} from './pickerDismissal.js';

// An export's name may hold spaces, "%" and "#".
const toFileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const createFileSharing = ({resolvePath}) => ({
  shareFile: async ({fileUri, mimeType}) => {
    await Share.open({
      url: toFileUrl(resolvePath(fileUri)),
      type: mimeType,
      failOnCancel: false,
    });
  },
  saveFile: async ({fileUri, mimeType}) => {
    const documents = await saveDocuments({
      sourceUris: [toFileUrl(resolvePath(fileUri))],
      fileName: fileUri.split('/').pop(),
      mimeType,
      // Without this, iOS moves the export out of the app.
      copy: true,
    }).catch(resolveDismissalAsNull);
    if (documents?.[0].error) {
      throw new Error(`Cannot save ${fileUri}: ${documents[0].error}`);
    }
    return documents !== null;
  },
});
