import lottie from 'lottie-web/build/player/lottie_light';
import { useEffect, useRef } from 'react';

/** Stands in for lottie-react-native, whose browser build fetches its player from a CDN. */
export function SvgLottieView({ source, autoPlay, loop, style }) {
  const containerRef = useRef(null);
  useEffect(() => {
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      animationData: structuredClone(source),
      autoplay: autoPlay,
      loop,
    });
    if (!autoPlay) animation.goToAndStop(source.op - 1, true);
    return () => animation.destroy();
  }, [source, autoPlay, loop]);
  return <div ref={containerRef} style={style} />;
}
