{{define "title"}}{{if .IsNew}}{{t "offices.new"}}{{else}}{{.Office.Name}}{{end}}{{end}}

{{define "content"}}
{{template "backLink" buildMap "href" "/admin/offices" "label" "offices.title"}}
<div class="page-header narrow">
  <h1>{{template "title" .}}</h1>
  {{if not .IsNew}}
  <div class="row">
    <a class="button" href="/admin/staff?office={{.Office.Code}}">{{template "icon" "people"}}{{t "offices.officers"}}</a>
  </div>
  {{end}}
</div>

<form class="stack narrow" method="post">
  {{template "formErrors" .Form}}
  <section class="card stack">
    <h2>{{t "offices.section.general"}}</h2>
    {{template "input" newField .Form "name" "offices.field.name" "required" true}}
    <div class="grid">
      {{template "input" newField .Form "code" "offices.field.code" "required" true "hint" (t "offices.hint.code")}}
      {{template "select" newField .Form "kind" "offices.field.kind" "choices" .Kinds}}
      {{template "select" newField .Form "level" "offices.field.level" "choices" .Levels}}
    </div>
    {{template "officeInput" newField .Form "parentId" "offices.field.parent" "optional" true "hint" (t "offices.hint.parent")}}
  </section>
  <section class="card stack">
    <h2>{{t "offices.section.location"}}</h2>
    <div class="grid">
      {{template "input" newField .Form "region" "offices.field.region" "required" true}}
      {{template "select" newField .Form "timeZone" "offices.field.timeZone" "choices" .TimeZones}}
    </div>
    {{template "addressFields" .}}
  </section>
  {{template "contactsSection" .}}
  <div class="row">
    <button class="button primary">{{t "common.save"}}</button>
    <a class="button quiet" href="/admin/offices">{{t "common.cancel"}}</a>
  </div>
</form>

{{if not .IsNew}}{{with .Office}}
<section class="card stack narrow">
  <div class="row"><h2>{{t "common.status"}}</h2>{{template "statusChip" .}}</div>
  <p>{{t "offices.statusHint"}}</p>
  {{if .IsActive}}
    <form method="post" action="/admin/offices/{{.ID}}/deactivate">
      <button class="button danger" data-confirm="{{t "offices.confirmDeactivate" "Name" .Name}}">{{t "offices.deactivate"}}</button>
    </form>
  {{else}}
    <form method="post" action="/admin/offices/{{.ID}}/activate"><button class="button">{{t "offices.activate"}}</button></form>
  {{end}}
</section>
{{end}}{{end}}
{{end}}
