.export {
  margin-left: auto;
}

.playlistName {
  overflow-wrap: anywhere;
}

@media (min-width: 721px) {
  div.narrowOnly {
    display: none;
  }
}

@media (max-width: 720px) {
  .export {
    flex-basis: 100%;
    margin-block: -6px -10px;
  }
}
