/* global SAMPLES -- filled in by buildDemo.js */
export const { code, photos } = SAMPLES;

export const addressOf = ({ path }) => location.origin + path;
