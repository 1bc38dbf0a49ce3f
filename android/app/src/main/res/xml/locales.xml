<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="pt" />
    <locale android:name="fil" />
    <locale android:name="ko" />
    <locale android:name="zh-Hans" />
    <locale android:name="zh-Hant" />
</locale-config>
