import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('keeps certificate validation on', () => {
  render(<PdfView uri="file:///cache/guide.pdf" />);

  expect(screen.root.props.trustAllCerts).toBe(false);
});

test('reports the current page', () => {
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///cache/guide.pdf" onPageChange={onPageChange} />);

  fireEvent(screen.root, 'pageChanged', 2, 5);

  expect(onPageChange).toHaveBeenCalledWith({pageNumber: 2, pageCount: 5});
});
