title: Pȳramus et Thisbē
topic: Semideponentien | Semi-deponents
complete: true
syntax: false
drills:
  - audere/gaudere/solere/confidere perf/plup
  - colloqui/conspicari/laetari/ingredi/cunctari/oriri/comitari/sequi/hortari pres ptcp nom/gen/dat/acc
  - audere/gaudere/confidere/fidere pres/impf/fut
  - reverti+puella conspicari+nauta complecti+mater ingredi+hospes progredi+legio regredi+miles aggredi+leo amplecti+soror perf ptcp
  - audere/gaudere/solere/confidere perf
