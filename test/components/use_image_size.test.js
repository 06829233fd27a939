import {renderHook} from '@testing-library/react-native';
import {Image} from 'react-native';
import {useImageSize} from '../../src/components/blocks/use_image_size';

const URI = 'file:///attachments/fern.png';

beforeEach(() => {
  jest
    .spyOn(Image, 'getSize')
    .mockReset()
    .mockImplementation((uri, onSuccess) => onSuccess(640, 480));
});

test('a stored size is used without reading the file', () => {
  const {result} = renderHook(() => useImageSize({width: 4, height: 3}, URI));
  expect(result.current).toEqual({width: 4, height: 3});
  expect(Image.getSize).not.toHaveBeenCalled();
});

test('an imported image without a stored size is measured', () => {
  const {result} = renderHook(() => useImageSize({}, URI));
  expect(result.current).toEqual({width: 640, height: 480});
});
