@media (width < 1400px) {
  table progress {
    width: 56px;
  }

  table .identity {
    max-width: 260px;
  }
}

/* On a phone, the sidebar becomes a top bar and each grid becomes one column. */
@media (width < 640px) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    height: auto;
    padding: 4px;
    border: 0;
  }

  .sidebar .brand,
  .sidebar .identity {
    display: none;
  }

  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }

  .sidebar nav a {
    flex: 1 0 22%;
  }

  .segments button {
    padding-inline: 10px;
  }

  .modal {
    width: calc(100vw - 32px);
  }

  .side-panel {
    width: 100vw;
  }

  .check-ins li,
  .donut-chart,
  .field-grid {
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }

  .donut {
    justify-self: center;
  }
}
