/// <reference types="vite/client" />

/** The `api` query parameter points one page at another API process. */
export const API_URL: string =
  new URLSearchParams(window.location.search).get('api') ?? import.meta.env.API_URL;
