import axios from 'axios';

import type {
  DeviceServices,
  IdentityProvider,
  IdentityProviderName,
} from '../../services/deviceServices';

/** Stand-ins for what a browser cannot do itself, served by the dev API's `/dev` routes. */
export function createDevApiServices(
  apiUrl: string,
): Pick<DeviceServices, 'identityProviders' | 'pageFetcher'> {
  const client = axios.create({ baseURL: apiUrl });

  function createIdentityProvider(provider: IdentityProviderName): IdentityProvider {
    return {
      isAvailable: true,
      async requestIdentityToken() {
        const { data } = await client.post<{ identityToken: string; authorizationCode?: string }>(
          '/dev/identity-token',
          {
            provider,
            email: `${provider}-cook@example.com`,
          },
        );
        return { status: 'signedIn', ...data };
      },
    };
  }

  return {
    identityProviders: {
      apple: createIdentityProvider('apple'),
      google: createIdentityProvider('google'),
    },
    pageFetcher: {
      async fetchPage(url) {
        try {
          const { data } = await client.get<{ url: string; html: string }>('/dev/page', {
            params: { url },
          });
          return { status: 'fetched', url: data.url, html: data.html };
        } catch (error) {
          const hasResponse = axios.isAxiosError(error) && error.response !== undefined;
          return { status: 'failed', reason: hasResponse ? 'http_error' : 'network_error' };
        }
      },
    },
  };
}
