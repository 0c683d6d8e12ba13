// A new build takes over as soon as it is stored, but reloads nothing: it shows at the next
// load. Until then an open tab still needs its own build's lazy chunks, so those are kept.
import { PrecacheController, PrecacheRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);
const servePage = precache.createHandlerBoundToURL("index.html");

self.addEventListener("install", (event) => {
  precache.install(event);
  self.skipWaiting();
});
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

async function dropOldBuildsIfUnused(event) {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  const others = tabs.filter((tab) => tab.id !== event.resultingClientId);
  if (others.length === 0 && !installing && !waiting) await precache.activate(event);
}

registerRoute(
  new NavigationRoute(
    (context) => {
      context.event.waitUntil(dropOldBuildsIfUnused(context.event));
      return servePage(context);
    },
    { denylist: [/^\/(v1|healthz|stand-in)([/?]|$)/] },
  ),
);
registerRoute(new PrecacheRoute(precache));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
