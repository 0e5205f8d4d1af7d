{{define "title"}}{{t "setup.title"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "setup.title"}}</h1>
    <p>{{if .MissingCount}}{{t "setup.missing" "Count" .MissingCount}}{{else}}{{t "setup.complete"}}{{end}}</p>
  </div>
</div>

<div class="card narrow">
  <ul class="list">
    {{range .Tasks}}
    <li>
      {{if .IsDone}}<span class="icon-circle success">{{template "icon" "check"}}</span>
      {{else}}<span class="icon-circle warning">{{template "icon" "alert"}}</span>{{end}}
      <div class="grow">
        <h2>{{t (print "setup." .Name ".title") "Year" $.HolidayYear}}</h2>
        <p class="muted">{{t (print "setup." .Name ".hint")}}</p>
      </div>
      {{if .IsDone}}<span class="chip success">{{t "setup.done"}}</span>
      {{else}}<a class="button" href="{{.URL}}">{{t (print "setup." .Name ".action")}}</a>{{end}}
    </li>
    {{end}}
  </ul>
</div>
{{end}}
