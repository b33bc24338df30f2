import { useMemo, useState } from 'react';
import type { FuelGrade, FuelStation, Position } from '@/domain/fuel/fuelStation';
import {
  listTownAreas,
  PROVINCE_AREA,
  RADIUS_AREAS,
  type SearchArea,
} from '@/domain/fuel/searchArea';
import {
  listStations,
  type FilteredStationListing,
  type SortOrder,
} from '@/domain/fuel/stationListing';
import { rankStations } from '@/domain/fuel/stationOffer';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

interface StationListingOptions {
  stations: FuelStation[];
  grade: FuelGrade;
  position: Position | null;
  searchText: string;
}

export interface StationListingState extends FilteredStationListing {
  /** False when no station of the province sells the grade. */
  isGradeSold: boolean;
  hasPosition: boolean;
  /** Radii with a position, towns without one, and the province. */
  selectableAreas: SearchArea[];
  sortOrder: SortOrder;
  selectArea: (area: SearchArea) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
}

/** A selected town is stored, because Home uses it too. A radius lasts until the screen closes. */
export function useStationListing({
  stations,
  grade,
  position,
  searchText,
}: StationListingOptions): StationListingState {
  const { fuelTown: town } = useSettings();
  const updateSettings = useUpdateSettings();
  const [selectedArea, setSelectedArea] = useState<SearchArea | null>(null);
  const [sortOrder, setSortOrder] = useState<SortOrder>('price');
  const hasPosition = position !== null;

  const rankedOffers = useMemo(
    () => rankStations(stations, grade, position),
    [stations, grade, position],
  );
  const listing = useMemo(
    () => listStations(rankedOffers, { hasPosition, town, searchText, selectedArea, sortOrder }),
    [rankedOffers, hasPosition, town, searchText, selectedArea, sortOrder],
  );
  const selectableAreas = useMemo(
    () =>
      hasPosition
        ? [...RADIUS_AREAS, PROVINCE_AREA]
        : [PROVINCE_AREA, ...listTownAreas(rankedOffers)],
    [rankedOffers, hasPosition],
  );

  function selectArea(area: SearchArea): void {
    if (hasPosition) setSelectedArea(area);
    else updateSettings({ fuelTown: area.kind === 'town' ? area.town : null });
  }

  const isGradeSold = rankedOffers.length > 0;
  return {
    ...listing,
    isGradeSold,
    hasPosition,
    selectableAreas,
    sortOrder,
    selectArea,
    setSortOrder,
  };
}
