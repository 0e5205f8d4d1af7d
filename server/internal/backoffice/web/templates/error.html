{{define "title"}}{{t (print "errorPage." .Kind ".title")}}{{end}}

{{define "content"}}
<div class="card empty">
  <span class="icon-circle">{{template "icon" .Icon}}</span>
  <h1>{{template "title" .}}</h1>
  <p>{{or .Hint (t (print "errorPage." .Kind ".hint"))}}</p>
  <a class="button" href="/admin">{{t "errorPage.home"}}</a>
</div>
{{end}}
