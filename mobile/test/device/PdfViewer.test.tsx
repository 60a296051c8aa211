import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from '../../src/device/native/PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test("shows the file without the library's default of trusting all certificates", () => {
  const onError = jest.fn();
  render(<PdfViewer uri="file:///data/policy" onError={onError} />);
  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///data/policy' },
    trustAllCerts: false,
    onError,
  });
});
