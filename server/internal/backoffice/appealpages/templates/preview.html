{{define "title"}}{{t "appeal.previewTitle"}}{{end}}

{{define "content"}}
<div class="page-header">
  <div>
    <h1>{{t "appeal.previewTitle"}}</h1>
    <p>{{t "appeal.title" "Number" .Appeal.RegistrationNo}} · {{.TopicTitle}}</p>
  </div>
</div>

<form class="stack narrow" method="post" action="/admin/appeals/{{.Appeal.ID}}/{{.Action}}">
  <input type="hidden" name="version" value="{{.Appeal.Version}}">
  <input type="hidden" name="text" value="{{.Draft.Text}}" data-unsaved>
  <input type="hidden" name="stagedFileId" value="{{.Draft.File.ID}}">
  <input type="hidden" name="office" value="{{.Form.Get "office"}}">

  <section class="card stack">
    <h2>{{t "appeal.applicant"}}</h2>
    <dl class="details grid">{{template "applicantDetails" .Appeal}}</dl>
  </section>

  <section class="card stack">
    <h2>{{t (print "appeal." .Action ".title")}}</h2>
    {{with .Draft.Office.Name}}
      <dl class="details"><div><dt>{{t "appeal.field.redirectTo"}}</dt><dd><strong>{{.}}</strong> · {{$.Draft.Office.Region}}</dd></div></dl>
    {{end}}
    <p class="prose">{{.Draft.Text}}</p>
    {{if .Draft.File.FileName}}{{template "file" .Draft.File}}{{else}}<p class="muted">{{t "appeal.noFile"}}</p>{{end}}
    <dl class="details"><div><dt>{{t "appeal.field.signature"}}</dt><dd>{{with .Member.Name}}{{.}} · {{end}}{{.Member.OfficeName}}</dd></div></dl>
  </section>

  {{if .Appeal.IsArchived}}
    <p class="notice warning">{{template "icon" "mail"}}{{t "appeal.replyByPostHint"}}</p>
  {{else}}
    <p class="notice info">{{template "icon" "info"}}{{t (print "appeal." .Action ".consequence")}}</p>
  {{end}}
  <div class="row">
    <button class="button primary{{if eq .Action "reject"}} danger{{end}}" name="step" value="send">{{t (print "appeal." .Action ".submit")}}</button>
    <button class="button" name="step" value="edit">{{t "appeal.backToEditing"}}</button>
  </div>
</form>
{{end}}
