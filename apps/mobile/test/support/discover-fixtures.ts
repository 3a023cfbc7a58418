export const LISBON = {
  id: 2267057,
  name: "Lisbon",
  state: "",
  country: "PT",
  lat: 38.717,
  lng: -9.133,
};

export const WINE = {
  name: "Etna Rosso",
  producer: "Benanti",
  vintage: 2021,
  region: "Etna",
  country: "IT",
  colour: "red",
  grapes: [],
};

export const SHOP = {
  id: "shop-1",
  name: "Adega do Largo",
  lat: 38.721,
  lng: -9.133,
  address: "Largo das Pipas 4",
  hoursText: "Mon–Fri 10:00–20:00; Sun closed",
  featured: ["Benanti Etna Rosso"],
  distanceMeters: 445,
};

export const OPENING = {
  id: "opening-1",
  openedBy: "user-1",
  openerName: "Rui",
  openedAt: "2024-03-01T19:00:00.000Z",
  wine: { ...WINE, labelImageKey: null },
  score: 4.5,
};

export const PERSON = { id: "user-1", displayName: "Rui", isFollowing: false, isFollower: false };

const PROFILE_DETAILS = {
  cityName: "Lisbon",
  styleLabels: ["Bold red"],
  followerCount: 3,
  followingCount: 2,
  openingCount: 1,
  isCellarPublished: true,
};

/** Returns stub routes in which follows, dismissals and blocks take effect. */
export function createDiscoverRoutes() {
  const [followedIds, hiddenIds] = [new Set(), new Set()];
  const addFollowState = (item) => ({ ...item, isFollowing: followedIds.has(item.id) });
  const listUnlessHidden = (item, id = item.id) => (hiddenIds.has(id) ? [] : [item]);
  const featuredWine = { title: SHOP.featured[0], wine: WINE, matchScore: 92 };
  return {
    "GET /me/city": { city: LISBON },
    "PUT /me/city": ({ body }) => ({ city: body.cityId && LISBON }),
    "POST /suggestions": () => ({
      wines: listUnlessHidden({
        ...featuredWine,
        id: "wine-1",
        shop: SHOP,
        reason: "On your wishlist",
        reasonKind: "wishlist",
      }),
      shops: followedIds.has(SHOP.id)
        ? []
        : [{ ...addFollowState(SHOP), reason: "4 wines suit you" }],
      users: [{ ...PERSON, reason: "In Lisbon" }],
      hasNearbyShops: true,
      hasTasteProfile: true,
    }),
    "PUT /suggestions/dismissals/:type/:id": ({ params }) => void hiddenIds.add(params.id),
    "DELETE /suggestions/dismissals/:type/:id": ({ params }) => void hiddenIds.delete(params.id),
    "PUT /follows/:type/:id": ({ params }) => void followedIds.add(params.id),
    "POST /shops/nearby": () => ({ shops: [addFollowState(SHOP)], cursor: null }),
    "POST /shops/featuring": { shop: SHOP },
    "GET /shops/:id": () => ({ ...addFollowState(SHOP), featuredWines: [featuredWine] }),
    "GET /me/shops": { shops: [] },
    "GET /wishlist": { items: [] },
    "POST /wishlist": ({ body }) => body,
    "GET /feed": () => ({ openings: listUnlessHidden(OPENING, PERSON.id), cursor: null }),
    "GET /users": { users: [PERSON] },
    "GET /users/:id": () => ({ ...addFollowState(PERSON), details: PROFILE_DETAILS }),
    "GET /users/:id/cellar": { bottles: [{ id: "bottle-1", ...OPENING.wine }], cursor: null },
    "GET /users/:id/connections": ({ query }) => ({
      users:
        query.relation === "followers" ? [addFollowState({ ...PERSON, isFollower: true })] : [],
      cursor: null,
    }),
    "POST /follows/friend-code": PERSON,
    "GET /blocks": { users: [PERSON] },
    "PUT /blocks/:id": ({ params }) => void hiddenIds.add(params.id),
    "DELETE /blocks/:id": null,
    "POST /reports": null,
  };
}
