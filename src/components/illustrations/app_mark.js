import Svg, {Path, Rect} from 'react-native-svg';

/** The app icon: a page with a bookmark ribbon. Its colors are the same in both themes. */
export function AppMark({size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill="#242E3C" />
      <Path
        d="M29 20h42a4 4 0 0 1 4 4v34c0 13-9 22-22 22H29a4 4 0 0 1-4-4V24a4 4 0 0 1 4-4z"
        fill="#FFF1BF"
      />
      <Path d="M52 20h15v31l-7.5-6.5L52 51z" fill="#FF8A1F" />
      <Path
        d="M35 54h11M35 64h20"
        stroke="#1D2530"
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
