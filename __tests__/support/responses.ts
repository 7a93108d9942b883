// Importing this module lets a test read and change the responses that the app receives.

import axios from 'axios';

let searchResults;
let rewritersByPath;

beforeEach(() => {
  searchResults = [];
  rewritersByPath = new Map();
});

axios.interceptors.response.use(response => {
  const { url, params } = response.config;
  const data = rewritersByPath.get(url)?.(response.data) ?? response.data;
  if (url === '/search') {
    searchResults = params.offset === 0 ? data.results : [...searchResults, ...data.results];
  }
  return { ...response, data };
});

/** Returns the records that the server sent for the latest search, of all its pages. */
export function getReceivedResults() {
  return searchResults;
}

/** Passes the body of every later successful response from `path` through `rewriteBody`. */
export function rewriteResponses(path, rewriteBody) {
  rewritersByPath.set(path, rewriteBody);
}
