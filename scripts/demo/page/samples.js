/* global SAMPLES -- filled in by buildDemo.js */
export const { pages, code, photos } = SAMPLES;

export const addressOf = ({ path }) => location.origin + path;
