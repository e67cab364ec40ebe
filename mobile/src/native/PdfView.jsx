import Pdf from 'react-native-pdf';

const FIT_TO_WIDTH = 0;

export function PdfView({uri, onLoad, onPageChange, onLinkPress, onError, style}) {
  return (
    <Pdf
      fitPolicy={FIT_TO_WIDTH}
      source={{uri}}
      style={style}
      // The default is true, which disables certificate validation.
      trustAllCerts={false}
      onError={error => onError?.(error)}
      onLoadComplete={pageCount => onLoad?.({pageCount})}
      onPageChanged={(pageNumber, pageCount) => onPageChange?.({pageNumber, pageCount})}
      onPressLink={url => onLinkPress?.(url)}
    />
  );
}
