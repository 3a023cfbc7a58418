import type { Position } from "@corkwell/domain/geo";
import type { UserCity } from "@corkwell/schemas/shops";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAccountStorage, useApi } from "@/contexts/AccountProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import { getErrorMessage } from "@/lib/api/error-messages";
import { getUserCity, setUserCity } from "@/lib/api/shops";

const CITY_QUERY_KEY = ["city"] as const;
const SOURCE_QUERY_KEY = ["origin-source"] as const;
/** Never persisted: device coordinates exist in memory only. */
const POSITION_QUERY_KEY = ["device-position"] as const;
const SOURCE_STORAGE_KEY = "origin-source";
const POSITION_STALE_TIME_MS = 5 * 60_000;

type OriginSource = "device" | "city";
export type LocationOutcome = "located" | "denied" | "unavailable";

export interface SearchOrigin {
  position: Position;
  /** Null if `position` is the device's. */
  cityName: string | null;
}

export function useUserCity(): UseQueryResult<UserCity> {
  const api = useApi();
  return useQuery({
    queryKey: CITY_QUERY_KEY,
    queryFn: () => getUserCity(api),
    meta: { persist: true },
  });
}

/** A null city id removes the stored city. */
export function useSetUserCity(): UseMutationResult<UserCity, Error, number | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (cityId) => setUserCity(api, cityId),
    onSuccess: (userCity) => queryClient.setQueryData(CITY_QUERY_KEY, userCity),
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });
}

/**
 * Returns the last device position if the user opted for it, otherwise the chosen city. It never
 * prompts, and it reads a new position only with `refreshPosition`.
 */
export function useSearchOrigin({ refreshPosition = false } = {}): {
  origin: SearchOrigin | null;
  isLoading: boolean;
} {
  const storage = useAccountStorage();
  const { location } = useServices();
  const cityQuery = useUserCity();
  const sourceQuery = useQuery({
    queryKey: SOURCE_QUERY_KEY,
    queryFn: () => storage.getItem(SOURCE_STORAGE_KEY),
    staleTime: Infinity,
  });
  const isDeviceSource = sourceQuery.data === "device";
  const positionQuery = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => location.getPosition(),
    enabled: refreshPosition && isDeviceSource,
    staleTime: POSITION_STALE_TIME_MS,
  });

  if (isDeviceSource && positionQuery.data) {
    return { origin: { position: positionQuery.data, cityName: null }, isLoading: false };
  }
  const isFirstFixPending = positionQuery.isLoading && !positionQuery.isFetched;
  if (sourceQuery.isPending || isFirstFixPending) return { origin: null, isLoading: true };
  const city = cityQuery.data?.city;
  if (!city) return { origin: null, isLoading: cityQuery.isLoading && !cityQuery.isFetched };
  const position = { lat: city.lat, lng: city.lng };
  return { origin: { position, cityName: city.name }, isLoading: false };
}

interface OriginActions {
  /** Shows the system permission prompt if the user has not decided yet. */
  locateDevice(): Promise<LocationOutcome>;
  selectCity(cityId: number): void;
  isPending: boolean;
}

export function useOriginActions(): OriginActions {
  const storage = useAccountStorage();
  const { location } = useServices();
  const queryClient = useQueryClient();
  const cityMutation = useSetUserCity();

  async function saveSource(source: OriginSource): Promise<void> {
    queryClient.setQueryData(SOURCE_QUERY_KEY, source);
    await storage.setItem(SOURCE_STORAGE_KEY, source);
  }

  const locationMutation = useMutation({
    async mutationFn(): Promise<LocationOutcome> {
      if (!(await location.requestPermission())) return "denied";
      queryClient.setQueryData(POSITION_QUERY_KEY, await location.getPosition());
      await saveSource("device");
      return "located";
    },
  });

  return {
    locateDevice: () => locationMutation.mutateAsync().catch(() => "unavailable"),
    selectCity: (cityId) => cityMutation.mutate(cityId, { onSuccess: () => saveSource("city") }),
    isPending: locationMutation.isPending || cityMutation.isPending,
  };
}
