import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Feed, useFeed } from '@/hooks/useFeed';
import { camerasQuery, roadQuery } from '@/storage/feeds/road';
import type { RoadReading } from '@/weather/road';
import type { RoadCamera } from '@/weather/roadCameras';
import { findBundledRoadStation } from '@/weather/roadStations';

export interface CameraFeed extends Feed<RoadCamera> {
  /** When the list was last fetched. */
  listedAt: number;
}

interface Road {
  /** Its `refresh` takes in the cameras. */
  feed: Feed<RoadReading>;
  reading: RoadReading | undefined;
  cameras: CameraFeed;
}

/** One station's reading and cameras. A tab stays mounted, so nothing is fetched while it is hidden. */
export function useRoad(id: string): Road {
  const open = useIsFocused();
  const road = useQuery({ ...roadQuery, enabled: open });
  const reading = road.data?.find(({ stationId }) => stationId === id);
  const feed = useFeed(road, () => reading?.measuredAt);

  // The first reply can change which station is the nearest, and where it stands.
  const { lat, lon } = reading ?? findBundledRoadStation(id) ?? {};
  const list = useQuery({ ...camerasQuery({ id, lat, lon }), enabled: open && !road.isPending });
  const cameras = useFeed(list, () => undefined);

  return {
    feed: { ...feed, refresh: () => Promise.all([feed.refresh(), cameras.refresh()]) },
    reading,
    cameras: { ...cameras, listedAt: list.dataUpdatedAt },
  };
}
