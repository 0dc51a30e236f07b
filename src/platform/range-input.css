.range-input {
  --thumb: 26px;
  --edge: calc(var(--thumb) / 2 + var(--filled) * (100% - var(--thumb)));
  appearance: none;
  flex: 1;
  width: 0;
  margin: 0;
  cursor: pointer;
  touch-action: pan-y;
  background: linear-gradient(to right, var(--fill) var(--edge), var(--track) var(--edge)) center / 100% 4px no-repeat;
}

/* A browser drops a whole rule that names another browser's pseudo-element, so each has its own. */
.range-input::-webkit-slider-thumb {
  appearance: none;
  width: var(--thumb);
  height: var(--thumb);
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 1px 4px #0006;
}

.range-input::-moz-range-thumb {
  width: var(--thumb);
  height: var(--thumb);
  border: 0;
  border-radius: 50%;
  background: var(--fill);
  box-shadow: 0 1px 4px #0006;
}
