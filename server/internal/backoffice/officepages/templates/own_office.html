{{define "title"}}{{t "offices.own.title"}}{{end}}

{{define "content"}}
<div class="page-header narrow">
  <div>
    <h1>{{.Office.Name}}</h1>
    <p>{{t "offices.own.intro"}}</p>
  </div>
</div>

<form class="stack narrow" method="post">
  {{template "formErrors" .Form}}
  <section class="card stack">
    <h2>{{t "offices.section.location"}}</h2>
    {{template "addressFields" .}}
  </section>
  {{template "contactsSection" .}}
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
