{{/* The argument is the id of a symbol in static/icons.svg. */}}
{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="{{getStaticURL "icons.svg"}}#{{.}}"></use></svg>{{end}}

{{/* Options: href, label (a message id). */}}
{{define "backLink"}}<a class="back-link" href="{{.href}}">{{template "icon" "back"}}{{t .label}}</a>{{end}}

{{/* Options: icon, title, hint, and optionally href with action. Texts are message ids. */}}
{{define "emptyState"}}
<div class="card empty">
  <span class="icon-circle">{{template "icon" .icon}}</span>
  <h2>{{t .title}}</h2>
  <p>{{t .hint}}</p>
  {{if .href}}<a class="button" href="{{.href}}">{{t .action}}</a>{{end}}
</div>
{{end}}

{{/* The argument is a web.Pager. */}}
{{define "pager"}}
{{if or .PreviousURL .NextURL}}
<nav class="row spread no-print" aria-label="{{t "pager.label"}}">
  <span>{{t "pager.page" "Number" .Number}}</span>
  <span class="row">
    {{with .PreviousURL}}<a class="button" rel="prev" href="{{.}}">{{template "icon" "back"}}{{t "pager.previous"}}</a>{{end}}
    {{with .NextURL}}<a class="button" rel="next" href="{{.}}">{{t "pager.next"}}{{template "icon" "forward"}}</a>{{end}}
  </span>
</nav>
{{end}}
{{end}}
