import {screen} from '@testing-library/react-native';
import {Avatar} from '../Avatar';
import {CodeText} from '../CodeText';
import {HighlightedText} from '../HighlightedText';
import {ProgressBar} from '../ProgressBar';
import {renderComponent} from './renderComponent';

test('a code is read out digit by digit', () => {
  renderComponent(<CodeText code="904318" />);
  expect(screen.getByLabelText('9 0 4 3 1 8')).toHaveTextContent('904 318');
});

test.each([
  ['mum', 'M'],
  ['🎉 élodie', 'É'],
  ['مريم', 'م'],
])('the avatar of "%s" shows the initial %s', (name, expected) => {
  renderComponent(<Avatar name={name} />);
  expect(
    screen.getByText(expected, {includeHiddenElements: true}),
  ).toBeTruthy();
});

test('the avatar of a phone number shows no initial', () => {
  renderComponent(<Avatar name="+1 202-555-0147" />);
  expect(screen.queryByText(/./, {includeHiddenElements: true})).toBeNull();
});

test('a highlighted range is bold', () => {
  renderComponent(
    <HighlightedText
      text="Your parcel is here"
      ranges={[{start: 5, end: 11}]}
    />,
  );
  expect(screen.getByText('parcel')).toHaveStyle({fontWeight: '700'});
});

test('overlapping and unordered ranges leave the text intact', () => {
  const ranges = [
    {start: 8, end: 14},
    {start: 5, end: 11},
    {start: 6, end: 7},
  ];
  renderComponent(
    <HighlightedText text="Your parcel is here" ranges={ranges} />,
  );
  expect(screen.getByText('Your parcel is here')).toBeOnTheScreen();
});

test.each([
  [-0.5, 0],
  [0.7, 70],
  [1.5, 100],
])('a progress of %d is announced as %d percent', (progress, expected) => {
  renderComponent(<ProgressBar label="Import" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: expected,
  });
});
