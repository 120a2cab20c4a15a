import { useEffect, useImperativeHandle, useRef } from 'react';

/** The mounted map views, oldest first, each with its latest `props` and its camera `moves`. */
export const mapViews = [];

/** Draws nothing, loads any style at once, and arrives at once wherever it is sent. */
export function MapView({ ref, ...props }) {
  const record = useRef({ props, moves: [] });

  useImperativeHandle(
    ref,
    () => ({
      moveTo(camera, durationMs) {
        record.current.moves.push({ ...camera, durationMs });
        record.current.props.onCamera(camera, false);
      },
    }),
    [],
  );
  useEffect(() => {
    record.current.props = props;
  });
  useEffect(() => {
    record.current.props.onStyleLoaded();
  }, [props.styleUrl]);
  useEffect(() => {
    const view = record.current;
    mapViews.push(view);
    return () => {
      mapViews.splice(mapViews.indexOf(view), 1);
    };
  }, []);
  return null;
}
