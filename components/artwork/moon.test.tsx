import { render, screen } from '@testing-library/react-native';
import { Ellipse, RadialGradient } from 'react-native-svg';

import { Moon } from './moon';

describe('Moon', () => {
  it('is mirrored horizontally when isMirrored is set', () => {
    render(<Moon phaseAngle={60} size={54} isMirrored />);

    expect(screen.root).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  it('keeps its layout size when it has a glow', () => {
    render(<Moon phaseAngle={180} size={54} hasGlow />);

    expect(screen.root).toHaveStyle({ width: 54, height: 54 });
  });

  it('omits the maria at a small size', () => {
    render(<Moon phaseAngle={180} size={16} />);

    expect(screen.UNSAFE_queryAllByType(Ellipse)).toHaveLength(0);
  });

  it('shares no gradient id with another instance', () => {
    render(
      <>
        <Moon phaseAngle={180} size={54} hasGlow />
        <Moon phaseAngle={180} size={54} hasGlow />
      </>,
    );

    const ids = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
