{{define "title"}}{{if .Interrupted.IsForm}}{{t "signIn.expiredTitle"}}{{else}}{{t "signIn.title"}}{{end}}{{end}}

{{define "content"}}
<form class="card stack" method="post" action="/admin/sign-in" data-discardable>
  <h1>{{template "title" .}}</h1>
  {{if .Interrupted.IsForm}}
    <p class="notice info" role="status">{{template "icon" "info"}}{{t "signIn.expiredHint"}}</p>
  {{else}}
    <p>{{t "signIn.hint"}}</p>
  {{end}}
  {{template "signInError" .Form}}
  {{template "interruptedRequest" .Interrupted}}
  {{template "input" newField .Form "email" "signIn.email" "inputmode" "email" "autocomplete" "email" "required" true "autofocus" true}}
  <button class="button primary">{{t "signIn.sendCode"}}</button>
</form>
<p class="muted">{{t "signIn.footer"}}</p>
{{end}}
