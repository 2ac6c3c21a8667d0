import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { routes } from "@shared/contract";
import type { Listing } from "@shared/contract/views";
import { metresBetween, pinOf, type Point } from "@shared/rules/distance";
import { SIZES } from "@shared/rules/request";
import { SECOND } from "@shared/rules/time";
import { Button, Chips, EmptyState, HomeHeading, List, Notice, Text } from "@/components";
import { RequestCard } from "@/components/request/RequestCard";
import { useProfile } from "@/contexts/SessionContext";
import type { Look } from "@/domain/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import { usePagedList } from "@/hooks/usePagedList";
import { useStatus } from "@/hooks/useRequest";
import { useSearchOrigin, type SearchOrigin } from "@/hooks/useSearchOrigin";
import { keys } from "@/lib/query-keys";
import { locationSettings } from "@/platform/location";
import { askForLocation, useLocationAccess } from "@/stores/location-access";
import { filterMarketplace, useMarketplaceFilters } from "@/stores/marketplace-filters";

const RADII = [1, 5, 10, 25, 50].map((km) => ({ value: km, label: `${km} km` }));
const SIZE_CHOICES = [
  { value: undefined, label: "All" },
  ...SIZES.map((size) => ({ value: size, label: size })),
];

/** The socket tells only of requests that one has a part in, so new ones are looked for. */
const LOOK_AGAIN_MS = 20 * SECOND;

export function MarketplaceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const origin = useSearchOrigin(focused);
  const { radius_km, size } = useMarketplaceFilters();
  const listings = usePagedList(
    keys.lists,
    routes.marketplace,
    { query: { ...origin.point, radius_km, size } },
    { enabled: focused, refetchInterval: LOOK_AGAIN_MS },
  );

  return (
    <List
      query={listings}
      items={listings.items}
      keyOf={(listing) => listing.id}
      header={
        <>
          <HomeHeading title="Marketplace" role="Operator" />
          <Chips
            label="Radius"
            options={RADII}
            value={radius_km}
            onChange={(km) => filterMarketplace({ radius_km: km })}
          />
          <Chips
            label="Size"
            options={SIZE_CHOICES}
            value={size}
            onChange={(chosen) => filterMarketplace({ size: chosen })}
          />
          <OriginNote source={origin.source} />
        </>
      }
      renderItem={(listing) => (
        <ListingCard
          listing={listing}
          from={origin.point}
          onPress={() => navigation.navigate("OperatorRequest", { id: listing.id })}
        />
      )}
      empty={
        <EmptyState
          icon="compass"
          title="No open requests in range"
          hint="Try a wider radius or another size. New requests appear here by themselves."
        />
      }
    />
  );
}

function OriginNote({ source }: Pick<SearchOrigin, "source">): ReactElement {
  const { base_city } = useProfile();
  const access = useLocationAccess();
  if (source !== "base city") {
    return (
      <Text variant="small" color="muted">
        {source === "device"
          ? "Nearest first"
          : `Finding where you are. Until then, distances are from ${base_city}.`}
      </Text>
    );
  }
  const { open, directions } = locationSettings;
  const remedy = {
    undetermined: {
      words: "Allow location to see what is nearest to you.",
      title: "Use my location",
      act: askForLocation,
    },
    denied: { words: `Location is off. ${directions}`, title: "Open settings", act: open },
    granted: { words: "This device could not find where you are.", title: "", act: undefined },
  }[access ?? "undetermined"];
  return (
    <Notice
      tone="neutral"
      icon="map-pin"
      title={`Distances are from ${base_city}.`}
      action={remedy.act && <Button title={remedy.title} variant="outline" small onPress={remedy.act} />}
    >
      {remedy.words}
    </Notice>
  );
}

interface CardProps {
  listing: Listing;
  from: Point;
  onPress: () => void;
}

function ListingCard({ listing, from, onPress }: CardProps): ReactElement {
  const format = useFormat();
  const open = useStatus(listing) === "open";
  const away: Look = {
    label: `${format.distance(metresBetween(from, pinOf(listing, "pickup")))} away`,
    tone: "success",
  };
  const bid = listing.my_bid;
  return (
    <RequestCard request={listing} pill={open ? away : undefined} onPress={onPress}>
      {open && bid?.status === "pending" && (
        <Text variant="small" color="accent" bold>
          {`You bid ${format.money(bid.amount, listing.currency)}`}
        </Text>
      )}
    </RequestCard>
  );
}
