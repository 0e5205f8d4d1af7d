{{define "title"}}{{t "signIn.codeTitle"}}{{end}}

{{define "content"}}
<form class="card stack" method="post" action="/admin/sign-in/code" data-discardable>
  <h1>{{t "signIn.codeTitle"}}</h1>
  <p>{{t "signIn.codeHint" "Email" (.Form.Get "email")}}</p>
  {{if and .IsResent (not .Form.HasErrors)}}
    <p class="notice success" role="status">{{template "icon" "check"}}{{t "signIn.resent"}}</p>
  {{end}}
  {{template "signInError" .Form}}
  {{template "interruptedRequest" .Interrupted}}
  <input type="hidden" name="email" value="{{.Form.Get "email"}}">
  {{template "input" newField .Form "code" "signIn.code" "inputmode" "numeric" "autocomplete" "one-time-code" "required" true "autofocus" true}}
  <button class="button primary">{{t "signIn.submit"}}</button>
  <div class="row spread">
    <button class="button quiet" formaction="/admin/sign-in" formnovalidate name="step" value="resend">{{t "signIn.resend"}}</button>
    <button class="button quiet" formaction="/admin/sign-in" formnovalidate name="step" value="changeEmail">{{t "signIn.changeEmail"}}</button>
  </div>
</form>
{{end}}
