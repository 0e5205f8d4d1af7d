{{define "title"}}{{t "appeal.title" "Number" .Appeal.RegistrationNo}}{{end}}

{{define "content"}}
{{template "printToolbar" .}}
<article class="card sheet narrow">
  <header class="stack tight">
    <h1>{{template "title" .}}</h1>
    <p>{{template "summaryLine" .}} · {{t (print "appeal.status." .Appeal.Status)}}</p>
    {{template "linkNotices" .Links}}
  </header>
  <div class="grid">
    <dl class="details">{{template "applicantDetails" .Appeal}}</dl>
    <dl class="details">{{template "handlingDetails" .}}</dl>
  </div>
  <section class="stack">{{template "appealText" .}}</section>
  <section class="stack">{{template "timeline" .}}</section>
</article>
{{end}}
